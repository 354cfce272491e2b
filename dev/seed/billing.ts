import type { DemoRegistries } from './registries';
import type { DemoTeam } from './team';

export async function seedBilling(_team: DemoTeam, _registries: DemoRegistries): Promise<void> {}
