import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  confirmRequest,
  getRequest,
  getRequestSummary,
  listRequests,
  rejectRequest,
} from '@berlina/domain/requests/endpoints';
import { type BookingRequest, validTrip } from '@berlina/domain/requests/schemas';

import { refetchTopics } from '@/api/cache';

import { prepareApp } from '../../../../test/prepare-app';
import { anOfficeJob } from '../../../../test/samples';

const trip = { date: '2099-01-16', time: '09:30', pickup: 'Bergamo Airport' };

function aRequest(details: Partial<BookingRequest> = {}): BookingRequest {
  return {
    id: '7b0c5a52-3c1e-4d0a-9a53-2f6f1f1c0001',
    source: 'email',
    kind: 'booking',
    status: 'pending',
    receivedAt: new Date().toISOString(),
    fromEmail: 'claire@example.test',
    fromName: 'Claire Dumont',
    subject: null,
    language: 'en',
    rawText: 'A car from Bergamo Airport, <b>please</b>',
    unreadable: null,
    parsed: validTrip(trip),
    highlights: [{ field: 'pickup', start: 11, end: 26 }],
    notes: null,
    clientId: null,
    clientName: null,
    jobId: null,
    job: null,
    returnJob: null,
    duplicate: false,
    followUpId: null,
    quoteId: null,
    opened: false,
    rejectReason: null,
    reply: null,
    ...details,
  };
}

function prepareRequests(request: BookingRequest) {
  const app = prepareApp('office');
  app.server.answer(getRequest, request);
  app.server.answer(listRequests, { items: [request], nextCursor: null });
  app.server.answer(getRequestSummary, {
    waiting: 1,
    unopenedOthers: 0,
    unopened: [request],
    undelivered: [],
    mailboxProblem: null,
  });
  return app;
}

test('asks for the missing time, and opens the message from the list’s copy when offline', async () => {
  const { server, open } = prepareRequests(aRequest({ parsed: validTrip({ ...trip, time: null }) }));
  await open('requests');
  expect(await screen.findByRole('button', { name: 'Add the time' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  server.state.reachable = false;
  await userEvent.press(screen.getByRole('button', { name: /^Email, / }));
  expect(await screen.findByText('A car from Bergamo Airport, <b>please</b>')).toBeOnTheScreen();
});

test('asks before cancelling the job that a message seems to mean', async () => {
  const job = anOfficeJob({ id: '7b0c5a52-3c1e-4d0a-9a53-2f6f1f1c0002' });
  const request = aRequest({ kind: 'cancellation', job, jobId: job.id });
  const { server, open } = prepareRequests(request);
  const confirmations = server.answer(confirmRequest, { ...request, status: 'confirmed' });
  await open('requests');

  await userEvent.press(await screen.findByRole('button', { name: 'Cancel job' }));
  expect(await screen.findByText(`Cancel job ${job.reference}?`)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Keep the job' }));
  expect(confirmations).toEqual([]);
});

test('rejects a duplicate without writing to the customer', async () => {
  const request = aRequest({ duplicate: true });
  const { server, open } = prepareRequests(request);
  const rejections = server.answer(rejectRequest, { ...request, status: 'rejected' });
  await open('requests');

  expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Reject' }));
  await userEvent.press(screen.getByRole('button', { name: 'Reject request' }));
  await waitFor(() => expect(rejections).toMatchObject([{ body: { sendReply: false } }]));
});

test('notifies the office of a new request once', async () => {
  const request = aRequest();
  const { device, open } = prepareRequests(request);
  const show = jest.spyOn(device.notifier, 'show');
  const { replies } = await open('requests');
  await act(() => refetchTopics(replies, ['requests']));

  const notification = {
    title: 'New request: Claire Dumont',
    body: 'Fri 16 Jan, 09:30 · Bergamo Airport',
    path: `/requests/${request.id}`,
  };
  await waitFor(() => expect(show.mock.calls).toMatchObject([[notification]]));
});
