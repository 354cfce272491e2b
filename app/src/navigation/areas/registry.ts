import type { RegistryName } from '@berlina/domain/registries/schemas';

import type { StackScreens, Tab } from '../routes';

export type RegistryParams = { Entry: { registry: RegistryName; id: string }; NewEntry: { registry: RegistryName } };

export const registryScreens: StackScreens = {};

export const registryTabs: Tab[] = [];
