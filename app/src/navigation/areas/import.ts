import type { RegistryName } from '@berlina/domain/registries/schemas';

import { ImportScreen } from '@/screens/office/registries/import/import-screen';

import type { StackScreens } from '../routes';

export type ImportParams = { Import: { registry: RegistryName } };

export const importScreens: StackScreens = { Import: { path: 'registries/:registry/import', component: ImportScreen } };
