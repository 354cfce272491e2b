import type { Membership } from '@berlina/domain/accounts/schemas';

import type { AlertInbox } from '@/offline/alert-inbox';
import { type MemberStorage, memberStorage } from '@/offline/member-storage';

import { type Driving, startDriving } from './driving';
import { keepRepliesFresh } from './live-updates';
import { watchAlerts } from './alert-watch';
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

export function followSession(services: Services): void {
  services.session.subscribe(({ membership }) => {
    const { runtime } = services.member.getState();
    if (runtime?.memberId === membership?.member.id) return;
    runtime?.stop();
    services.member.setState({ runtime: membership && startMemberRuntime(services, membership) });
  });
}
