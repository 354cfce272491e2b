import type { Membership } from '@berlina/domain/accounts/schemas';

import type { Device } from '@/device/device';
import type { AlertInbox } from '@/offline/alert-inbox';
import { eraseOtherCaches, type MemberStorage, memberStorage } from '@/offline/member-storage';

import { watchAlerts } from './alert-watch';
import { type Driving, startDriving } from './driving';
import { keepRepliesFresh } from './live-updates';
import { keepOfficeData } from './office-cache';
import { watchRequests } from './request-watch';
import type { Services } from './services';

/** What runs while one member is signed in, with or without a screen. */
export interface MemberRuntime extends Driving {
  memberId: string;
  storage: MemberStorage;
  alerts: AlertInbox;
  stop: () => void;
}

function startMemberRuntime(services: Services, membership: Membership): MemberRuntime {
  const storage = memberStorage(services.device.storage, services.config.serverUrl, membership);
  const alerts = watchAlerts(services, storage);
  const driving = startDriving(services, membership.member.id, storage, alerts);
  const stops = [
    driving.stop,
    keepRepliesFresh(services),
    keepOfficeData(services, storage),
    alerts.close,
    watchRequests(services, storage),
  ];

  return {
    ...driving,
    memberId: membership.member.id,
    storage,
    alerts,
    stop: () => {
      for (const stop of stops) stop();
      services.replies.clear();
      void storage.eraseCache();
    },
  };
}

/** An app that was killed while signing out has left its cache on the disk and its tracker on. */
function finishSignOut({ storage, location }: Device, memberId?: string): void {
  void Promise.allSettled([eraseOtherCaches(storage, memberId), !memberId && location.stop()]);
}

export function followSession(services: Services): void {
  const stopAwaitingLaunch = services.session.subscribe(({ membership }) => {
    stopAwaitingLaunch();
    finishSignOut(services.device, membership?.member.id);
  });
  services.session.subscribe(({ membership }) => {
    const { runtime } = services.member.getState();
    if (runtime?.memberId === membership?.member.id) return;
    runtime?.stop();
    services.member.setState({ runtime: membership && startMemberRuntime(services, membership) });
  });
}
