import { createRequire } from 'node:module';

const listedProviders: string[] = createRequire(import.meta.url)('email-providers/all.json');

// Italian carriers and certified-mail providers that the list lacks.
const publicProviders = new Set([
  ...listedProviders,
  ...['tim.it', 'fastwebnet.it', 'vodafone.it', 'teletu.it', 'aruba.it'],
  ...['pec.it', 'arubapec.it', 'legalmail.it', 'postecert.it', 'pec.libero.it', 'pecimprese.it', 'sicurezzapostale.it'],
]);

/** The domain that an address shares with its owner's colleagues. One at a public provider has none. */
export function businessDomainOf(address: string | null): string | null {
  const domain = address?.split('@')[1];
  return domain && !publicProviders.has(domain) ? domain : null;
}
