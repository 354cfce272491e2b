import { translators } from '@/locales/translator';
import type { AlertInbox } from '@/offline/alert-inbox';
import type { DriverParts } from '@/offline/driver-store';
import type { DriverSync } from '@/offline/driver-sync';
import { type MyJob, runningJob } from '@/offline/driver-view';
import { createPingQueue } from '@/offline/ping-queue';

import type { Services } from './services';

export interface Tracking {
  /** Starts or stops the tracker to match the jobs, and sends waiting positions. Call it when permission changes. */
  resume: () => Promise<void>;
  stop: () => void;
}

export function isTracked({ status, crossing }: MyJob): boolean {
  return status === 'started' && (crossing === null || crossing === 'vehicleChanged' || crossing === 'startUndone');
}

/** Shares the position with the office while a job is started, and at no other time. */
export function startTracking(
  { device: { location }, session, preferences }: Services,
  parts: DriverParts,
  driver: DriverSync,
  inbox: AlertInbox,
): Tracking {
  const pings = createPingQueue(parts, async ({ unreadAlertId, isJobOver }) => {
    const hasNewAlert = unreadAlertId && !inbox.getState().alerts?.some(({ id }) => id === unreadAlertId);
    if (hasNewAlert || isJobOver) await Promise.all([inbox.sync(), driver.refresh()]);
  });
  let isOn: boolean | undefined;

  function trackedJob(): MyJob | undefined {
    const { membership } = session.getState();
    const isAllowed = membership?.member.id === parts.memberId && membership.company.trackingEnabled;
    return isAllowed ? runningJob(driver.store.getState().jobs.filter(isTracked)) : undefined;
  }

  // One at a time, or a quick Start and Close could end with the tracker on.
  const matchTracker = (): Promise<void> =>
    parts.device.windows.exclusively('tracker', async () => {
      const t = translators[preferences.getState().language];
      await driver.loaded;
      isOn = Boolean(trackedJob());
      const switching = isOn
        ? location.start({ title: t('location.noticeTitle'), body: t('location.noticeBody') })
        : location.stop();
      // Android refuses to start it from the background. The next return to the app tries again.
      await switching.catch(() => undefined);
    });

  const followChange = (): unknown => Boolean(trackedJob()) !== isOn && matchTracker();
  const stops = [
    pings.stop,
    driver.store.subscribe(followChange),
    session.subscribe(followChange),
    location.onPosition(async (position) => {
      await driver.loaded;
      const job = trackedJob();
      if (job) await pings.offer({ ...position, jobId: job.id });
    }),
  ];

  return {
    resume: () => matchTracker().then(pings.run),
    stop: () => {
      for (const stop of stops) stop();
      void matchTracker();
    },
  };
}
