import type { DemoRegistries } from './registries';
import type { DemoTeam } from './team';

export async function seedPlanning(_team: DemoTeam, _registries: DemoRegistries): Promise<void> {}
