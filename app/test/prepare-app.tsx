import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import { getMembership } from '@berlina/domain/accounts/endpoints';
import type { Role } from '@berlina/domain/accounts/schemas';

import { overlays } from '@/components/common/overlays';
import { createApp } from '@/create-app';
import type { Services } from '@/runtime/services';

import { aMember, company } from './samples';
import { createStandInDevice } from './stand-in-device';
import { createStandInServer } from './stand-in-server';

const running: Services[] = [];

afterEach(async () => {
  for (const { session, replies } of running.splice(0)) {
    await act(() => session.end());
    replies.clear();
  }
  overlays.setState({ toast: null, question: null });
});

/** The whole app on a stand-in device and server. Set the server's answers, then `open` it at a screen's path. */
export function prepareApp(role: Role | null) {
  const server = createStandInServer();
  const { device, script } = createStandInDevice();
  const membership = { company, member: aMember(role ?? 'owner') };
  server.answer(getMembership, membership);

  async function open(path = '') {
    axios.defaults.adapter = server.adapter;
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`berlina://${path}`);
    const { App, services } = createApp(device, { serverUrl: 'https://berlina.example.test' });
    running.push(services);
    await new Promise((restored) => setTimeout(restored));
    if (role) await services.session.begin({ ...membership, token: 'token' });
    render(<App />);
    await screen.findAllByRole('heading');
    return services;
  }
  return { server, device, script, membership, open };
}
