import { type RegistryName, registryName } from '@berlina/domain/registries/schemas';

/** A screen's registry. In a browser it comes from the address, which may hold anything. */
export function registryIn(params: { registry?: string } | undefined): RegistryName {
  return registryName.catch('clients').parse(params?.registry);
}
