import type { RegistryName } from '@berlina/domain/registries/schemas';

import type { StackScreens } from '../routes';

export type ImportParams = { Import: { registry: RegistryName } };

export const importScreens: StackScreens = {};
