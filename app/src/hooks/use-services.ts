import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Device } from '@/device/device';
import type { Preferences } from '@/runtime/preferences';
import type { Services } from '@/runtime/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Render this inside the component that createApp gives.');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}

export function useOnline(): boolean {
  return useStore(useServices().connection, ({ online }) => online);
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useServices();
  return [useStore(preferences, (all) => all[name]), (value) => preferences.choose({ [name]: value })];
}
