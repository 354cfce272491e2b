import { fold } from '@berlina/domain/core/fold';
import { type ColumnField, columnFieldsOf } from '@berlina/domain/registries/import';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import { HEADING_DEPTH, MAX_COLUMNS } from './table';

const LONGEST_HEADING = 60;

// The patterns are matched against a heading's folded letters and digits: "P. IVA" is "piva".
const NUMBER = '(n|nr|no|num|numero|number)?(di)?';
const PLACE = '(business|home|work|office|other|billing|primary|main|car|companymain|address\\d)?';
const LUOGO = '(ufficio|uff|abitazione|ab|casa|lavoro|fisso|principale|aziendale|(di)?fatturazione|sede(legale)?)?';
const placed = (words: string): string => `${PLACE}(${words})${LUOGO}`;
const numbered = (words: string): string => `${NUMBER}(${words})${NUMBER}`;
const expiry = (words: string): string =>
  `(data)?(scad(enza)?)?(${words})(scad(enza)?|expir(y|es|ation)|due|until)?(date|on)?`;

const HEADINGS: Record<ColumnField, string> = {
  firstName: '(first|given|fore)name',
  middleName: '(middle|additional)name|secondonome',
  lastName: '(last|family|sur)name|cognome(o?rag(ione)?soc(iale)?)?',
  name: '(full|display|contact|legal)?name|nominativo|nome(completo|e?cognome)?|cognomee?nome|.*rag(ione)?soc.*|denominazione.*|intestazione',
  company: '(company|business|organi[sz]ation1?)(name)?|(nome)?(azienda|societa|ditta)',
  clientId: '(client|customer)(name)?|(nome)?cliente|committente',
  kind: '(client|customer)?(kind|type)|tipo(logia)?(di)?(cliente|soggetto)?',
  mobile: `${numbered(placed('(tel(efono)?)?(mobile|mob|cell?|cellulare)(phone)?|whatsapp'))}\\d?`,
  phone: `${numbered(placed('(tele)?phone|landline|(altro|recapito)?(tel|telef|telefono|telefonico)|recapito'))}\\d?(value)?`,
  pec: '(indirizzo|e?mail)?pec|posta(elettronica)?certificata',
  email: `${placed('(indirizzo(di)?)?(e?mail|postaelettronica)')}\\d?(address|value)?`,
  vatNumber: numbered('vat(id|reg|code)?|p(art(ita)?)?iva(c(od(ice)?)?f(isc(ale)?)?)?|pi|cfpiva'),
  taxCode: '(tax|fiscal)(code|id|number)|c(od(ice)?)?f(is(c(ale)?)?)?',
  street: placed('street(address)?|(full)?address(line1)?|indirizzo(completo)?|via|sede(legale)?'),
  postcode: placed('post(al)?code|zip(code)?|cap|codicepostale'),
  town: placed('town|city|towncity|citta|comune|localita'),
  province: placed('province|provincia|prov|pr|state|county|region'),
  country: placed('country(region|code)?|paese(areageografica)?|nazione'),
  recipientCode: '(recipient|sdi)code|(cod(ice)?)?(dest(inatario)?|univoco|sdi)(sdi)?',
  paymentMethod: '(usual)?payment(method)?|(metodo|modalita|mod|tipo)?(di)?pagamento(abituale)?',
  paymentTermsDays: '(payment)?terms(days)?|(termini|giorni|gg|condizioni)(di)?pagamento',
  language: 'language|lingua',
  notes: 'notes?|comments?|remarks|annotazioni|osservazioni|commenti',
  category: 'category|categoria|class|classe|type|tipo(logia)?|settore',
  plate: numbered('(number|licen[cs]e)?plate|reg(istration)?|targa(veicolo)?'),
  model: '(make|brand|marca)((and|e)?model(lo)?)?|(vehicle)?model(lo)?|vehicle|veicolo|vettura|auto|mezzo',
  seats: numbered('(passenger)?seats|capacity|passengers|pax|posti(asedere|passeggeri|pax)?|passeggeri'),
  licenceNumber: numbered('(ncc)?(licen[cs]e|licenza|autorizzazione|aut)(ncc)?'),
  odometerKm: '(odometer|mileage|(conta)?chilometri|chilometraggio|kilomet(re|er)s)(km)?|km(attuali)?',
  serviceDueKm: '(km)?((next)?service(due)?|(prossimo)?tagliando)(km)?',
  insuranceExpiresOn: expiry('insurance|assicurazione|polizza|rca'),
  inspectionExpiresOn: expiry('inspection|mot|(prossima)?revisione'),
  licenceExpiresOn: expiry('licen[cs]e|licenza|autorizzazione'),
};

const OWN_NAMES: Record<RegistryName, string> = {
  clients: HEADINGS.clientId,
  passengers: '(passenger|guest|pax)(name)?|(nome)?(passeggero|ospite)',
  suppliers: '(supplier|vendor)(name)?|(nome)?fornitore',
  vehicles: '',
};

const patterns = new Map(
  Object.entries(OWN_NAMES).map(([registry, ownName]) => [
    registry,
    (Object.entries({ ...HEADINGS, name: `${HEADINGS.name}|${ownName}` }) as [ColumnField, string][])
      .filter(([field]) => columnFieldsOf(registry as RegistryName).includes(field))
      .map(([field, pattern]) => ({ field, pattern: new RegExp(`^(${pattern})$`) })),
  ]),
);

function fieldOf(heading: string, registry: RegistryName): ColumnField | null {
  if (heading.length > LONGEST_HEADING) return null;
  const letters = fold(heading.normalize('NFKC')).replace(/\(.*\)|[^a-z\d]/g, '');
  return patterns.get(registry)?.find(({ pattern }) => pattern.test(letters))?.field ?? null;
}

/** What each column holds, by its English or Italian heading. */
export function fieldsUnder(headings: string[], registry: RegistryName): (ColumnField | null)[] {
  const fields = headings.map((heading) => fieldOf(heading, registry));
  const has = (...wanted: ColumnField[]): boolean => wanted.some((field) => fields.includes(field));
  return fields.map((field, index) => {
    if (/^\W*n[ao]me\W*$/i.test(headings[index] ?? '') && has('lastName') && !has('firstName')) return 'firstName';
    return field === 'clientId' && !has('name', 'firstName', 'lastName') ? 'name' : field;
  });
}

/** The row near the top that names the most fields, and how many. Its index is -1 in a table without headings. */
export function findHeadings(rows: string[][], registry: RegistryName): { index: number; known: number } {
  let best = { index: -1, known: 0 };
  for (const [index, cells] of rows.slice(0, HEADING_DEPTH).entries()) {
    const known = new Set(fieldsUnder(cells.slice(0, MAX_COLUMNS), registry).filter(Boolean)).size;
    // A row of data may say "Azienda" or "Mobile" too.
    const holdsData = cells.some((cell) => /\w@\w|\d{3} ?\d{3}/.test(cell));
    if (known > best.known && !holdsData) best = { index, known };
  }
  return best;
}
