import { screen, userEvent } from '@testing-library/react-native';

import { signIn } from '@berlina/domain/accounts/endpoints';
import { Problem } from '@berlina/domain/core/problem';
import { listJobsOfDay } from '@berlina/domain/jobs/endpoints';

import { prepareApp } from '../../../test/prepare-app';
import { anOfficeJob } from '../../../test/samples';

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
