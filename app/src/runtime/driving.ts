import type { AlertInbox } from '@/offline/alert-inbox';
import { createDriverSync, type DriverSync } from '@/offline/driver-sync';
import type { MemberStorage } from '@/offline/member-storage';

import type { Services } from './services';
import { startTracking, type Tracking } from './tracking';

export interface Driving {
  driver: DriverSync;
  tracking: Tracking;
  stop: () => void;
}

/** Syncs a member's own jobs on launch, foreground, reconnect, every alert and whenever the system grants time. */
export function startDriving(services: Services, memberId: string, storage: MemberStorage, inbox: AlertInbox): Driving {
  const { api, device, connection } = services;
  const parts = { memberId, api, storage, device };
  const driver = createDriverSync(parts);
  const tracking = startTracking(services, parts, driver, inbox);

  const syncAll = async (): Promise<void> => void (await Promise.all([driver.syncNow(), tracking.resume()]));
  void syncAll();

  const stops = [
    driver.stop,
    tracking.stop,
    // The fetching follows from the socket, which a resume opens anew.
    connection.onResume(() => Promise.all([driver.sendNow(), tracking.resume()])),
    device.background.onWake(syncAll),
    device.push.onAlert(driver.refresh),
    device.push.onChange((topics) => (topics.includes('jobs') || topics.includes('registries')) && driver.refresh()),
  ];
  return { driver, tracking, stop: () => stops.forEach((stop) => stop()) };
}
