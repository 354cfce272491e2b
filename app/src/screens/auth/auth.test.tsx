import { screen, userEvent } from '@testing-library/react-native';

import { deleteAccount, listMembers, signIn } from '@berlina/domain/accounts/endpoints';
import { createInviteLink, previewInvite } from '@berlina/domain/accounts/invites';
import { Problem } from '@berlina/domain/core/problem';
import { listJobsOfDay } from '@berlina/domain/jobs/endpoints';

import { prepareApp } from '../../../test/prepare-app';
import { aMember, anOfficeJob } from '../../../test/samples';

async function submitSignIn() {
  await userEvent.paste(screen.getByLabelText('Email'), 'marco@example.test');
  await userEvent.paste(screen.getByLabelText('Password'), 'some password');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('takes the office to Day', async () => {
  const { server, membership, open } = prepareApp(null);
  server.answer(signIn, { ...membership, token: 'token' });
  server.answer(listJobsOfDay, { items: [anOfficeJob()], nextCursor: null });
  await open();

  await submitSignIn();
  expect(await screen.findByText(/Malpensa Airport/)).toBeOnTheScreen();
});

test('keeps the address after a wrong password', async () => {
  const { server, open } = prepareApp(null);
  server.answer(signIn, () => {
    throw new Problem('wrong_credentials');
  });
  await open();

  await submitSignIn();
  expect(await screen.findByText('Email or password incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('marco@example.test');
});

test('says what to do about an invite link that has expired', async () => {
  const { server, open } = prepareApp(null);
  const previews = server.answer(previewInvite, () => {
    throw new Problem('invite_expired');
  });
  await open('invite/old-token');

  expect(await screen.findByText(/Ask the office to send a new one/)).toBeOnTheScreen();
  expect(previews).toMatchObject([{ body: { token: 'old-token' } }]);
});

test('shares an invited driver’s link', async () => {
  const { server, device, open } = prepareApp('office');
  const invited = { ...aMember('driver'), id: crypto.randomUUID(), name: 'Luca Greco', status: 'invited' };
  server.answer(listMembers, { items: [invited], nextCursor: null });
  server.answer(createInviteLink, { url: 'https://berlina.example.test/invite/fresh' });
  await open('settings/team');

  await userEvent.press(await screen.findByRole('button', { name: /Luca Greco/ }));
  await userEvent.press(screen.getByRole('button', { name: /Share the link/ }));
  expect(device.otherApps.shareText).toHaveBeenCalledWith(expect.stringContaining('/invite/fresh'));
});

test('shows a refused permission and leads to the system’s settings', async () => {
  const { device, open } = prepareApp('driver');
  device.location.permission.mockResolvedValue('denied');
  await open('my-settings');

  await userEvent.press(await screen.findByRole('button', { name: /Not allowed/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Open system settings' }));
  expect(device.otherApps.openSystemSettings).toHaveBeenCalled();
});

test('signs out with no connection', async () => {
  const { server, open } = prepareApp('driver');
  server.state.reachable = false;
  const { session } = await open('my-settings');

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await userEvent.press(screen.getByRole('button', { name: 'Sign out', busy: false }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await session.token()).toBeNull();
});

test('deletes the account after asking for its password', async () => {
  const { server, open } = prepareApp('driver');
  const deletions = server.answer(deleteAccount, {});
  await open('my-settings');

  await userEvent.press(screen.getByRole('button', { name: /Delete my account/ }));
  await userEvent.paste(screen.getByLabelText('Current password'), 'some password');
  await userEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(deletions).toMatchObject([{ body: { password: 'some password' } }]);
});
