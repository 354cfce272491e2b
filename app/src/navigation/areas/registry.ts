import type { RegistryName } from '@berlina/domain/registries/schemas';

import { EditEntryScreen, EntryScreen, NewEntryScreen } from '@/screens/office/registries/entry-screens';
import { RegistriesScreen } from '@/screens/office/registries/registries-screen';

import type { StackScreens, Tab } from '../routes';

export type RegistryParams = {
  Entry: { registry: RegistryName; id: string };
  EditEntry: { registry: RegistryName; id: string };
  NewEntry: { registry: RegistryName; clientId?: string };
};

export const registryScreens: StackScreens = {
  NewEntry: { path: 'registries/:registry/new', component: NewEntryScreen },
  Entry: { path: 'registries/:registry/:id', component: EntryScreen },
  EditEntry: { path: 'registries/:registry/:id/edit', component: EditEntryScreen },
};

export const registryTabs: Tab[] = [
  { name: 'Registries', path: 'registries', icon: 'book-account-outline', component: RegistriesScreen },
];
