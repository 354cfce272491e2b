import type { QueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Credentials } from '@berlina/domain/accounts/schemas';

import { createReplyCache } from '@/api/cache';
import { type Api, createApi } from '@/api/client';
import type { Device } from '@/device/device';

import { type Connection, createConnection } from './connection';
import type { MemberRuntime } from './member-runtime';
import { createPreferences, type PreferenceStore } from './preferences';
import { createSession, type SessionStore } from './session';

export interface AppConfig {
  serverUrl: string;
  /** A smaller copy of the icon font, to load in place of the whole one. */
  iconFontUrl?: string;
  onFirstScreen?: () => void;
  /** Shown under the sign-in form. */
  SignInFooter?: ComponentType<{ signIn: (credentials: Credentials) => void }>;
}

/** What lives as long as the app does, with or without a screen. */
export interface Services {
  device: Device;
  config: AppConfig;
  api: Api;
  replies: QueryClient;
  connection: Connection;
  preferences: PreferenceStore;
  session: SessionStore;
  member: StoreApi<{ runtime: MemberRuntime | null }>;
}

export function createServices(device: Device, config: AppConfig): Services {
  const connection = createConnection(device.network);
  const preferences = createPreferences(device.storage);
  const session = createSession(device, config.serverUrl);
  const api = createApi({
    serverUrl: config.serverUrl,
    token: session.token,
    language: () => preferences.getState().language,
    onContact: (online) => connection.setState({ online }),
    // A late reply to an earlier session must not end the present one.
    onSessionLost: async (reason, token) => token === (await session.token()) && session.end(reason),
  });
  const member: Services['member'] = createStore(() => ({ runtime: null }));
  return { device, config, api, replies: createReplyCache(), connection, preferences, session, member };
}
