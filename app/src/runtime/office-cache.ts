import { listMembers } from '@berlina/domain/accounts/endpoints';
import { type Endpoint, type InputOf, topic } from '@berlina/domain/core/endpoint';
import { dayIn, HOUR_MS, monthOf, shiftDay, shiftMonth } from '@berlina/domain/core/time';
import { listJobsOfDay } from '@berlina/domain/jobs/endpoints';
import { countJobsOfMonth, getAttention, listAbsences, listJobsOfConcern } from '@berlina/domain/planning/endpoints';
import { countEntries } from '@berlina/domain/registries/endpoints';
import { getKeptEntries } from '@berlina/domain/registries/kept-entries';
import { getRequestSummary, listRequests } from '@berlina/domain/requests/endpoints';

import type { Unsubscribe } from '@/device/device';
import { createKeptReplies, type KeptCall } from '@/offline/kept-replies';
import type { MemberStorage } from '@/offline/member-storage';

import type { Services } from './services';

// Open screens fetch at once for themselves, so this copy can gather a busy office's changes.
const GATHER_MS = 15_000;

const call = <E extends Endpoint>(endpoint: E, input: InputOf<E>): KeptCall => ({
  endpoint,
  input: input as InputOf<Endpoint>,
});

/** Most needed first: what doesn't fit on the device is left out from the end. */
function officeCalls(today: string): KeptCall[] {
  const day = (offset: number): KeptCall => call(listJobsOfDay, { query: { date: shiftDay(today, offset) } });
  return [
    ...[0, 1].map(day),
    call(listMembers, {}),
    { ...call(listRequests, { query: { status: 'pending' } }), isPaged: true },
    call(getRequestSummary, {}),
    ...[0, 1, -1].map((offset) => call(countJobsOfMonth, { query: { month: shiftMonth(monthOf(today), offset) } })),
    call(getAttention, {}),
    { ...call(listJobsOfConcern, {}), isPaged: true },
    call(listAbsences, {}),
    call(countEntries, {}),
    call(getKeptEntries, {}),
    ...[-1, 2, 3, 4, 5, 6, 7].map(day),
  ];
}

/** Keeps what the office needs away from base on the device, whether or not anyone opened it. */
export function keepOfficeData(
  { api, connection, device, replies, session }: Services,
  storage: MemberStorage,
): Unsubscribe {
  const memberId = session.getState().membership?.member.id;
  const kept = createKeptReplies({
    api,
    replies,
    shelf: storage.cache,
    wanted: () => {
      const { membership } = session.getState();
      const isInOffice = membership && membership.member.id === memberId && membership.member.role !== 'driver';
      return isInOffice ? officeCalls(dayIn(membership.company.timeZone)) : [];
    },
  });
  const refreshAll = (): void => {
    kept.markChanged(topic.options);
    void kept.run();
  };

  void kept.restore().then(refreshAll, refreshAll);
  const timers = [setInterval(kept.run, GATHER_MS), setInterval(refreshAll, HOUR_MS)];
  const stops = [kept.stop, device.push.onChange(kept.markChanged), connection.onResume(refreshAll)];
  return () => {
    timers.forEach(clearInterval);
    stops.forEach((stop) => stop());
  };
}
