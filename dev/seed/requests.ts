import type { DemoRegistries } from './registries';
import type { DemoTeam } from './team';

export async function seedRequests(_team: DemoTeam, _registries: DemoRegistries): Promise<void> {}
