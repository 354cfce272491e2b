import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Language, languageFrom } from '@berlina/domain/core/language';

import type { NavigationApp } from '@/device/device';
import type { KeyValueStore } from '@/device/storage';
import { shelfAt } from '@/offline/member-storage';

/** Choices that belong to the device, whoever is signed in. */
export interface Preferences {
  language: Language;
  appearance: 'system' | 'light' | 'dark';
  /** Null asks each time. */
  navigationApp: NavigationApp | null;
  /** An owner or office member has switched to My Jobs. */
  driving: boolean;
  expensePaidBy: 'driver' | 'company';
  locationExplained: boolean;
  /** How a wide screen shows Day. */
  dayView: 'list' | 'driver' | 'vehicle';
}

export interface PreferenceStore extends StoreApi<Preferences> {
  load: () => Promise<void>;
  choose: (choices: Partial<Preferences>) => void;
}

export function createPreferences(storage: KeyValueStore): PreferenceStore {
  const shelf = shelfAt(storage, 'device');
  const store = createStore<Preferences>(() => ({
    language: languageFrom(getLocales()[0].languageCode),
    appearance: 'system',
    navigationApp: null,
    driving: false,
    expensePaidBy: 'driver',
    locationExplained: false,
    dayView: 'driver',
  }));
  // Only what was chosen is stored, so the language follows the system until someone picks one.
  let chosen: Partial<Preferences> = {};

  return {
    ...store,
    load: async () => {
      chosen = (await shelf.read<Partial<Preferences>>('preferences').catch(() => null)) ?? {};
      store.setState(chosen);
    },
    choose: (choices) => {
      chosen = { ...chosen, ...choices };
      store.setState(choices);
      // On a full disk the choice still holds until the app closes.
      shelf.write('preferences', chosen).catch(() => undefined);
    },
  };
}
