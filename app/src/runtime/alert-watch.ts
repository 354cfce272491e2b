import { AppState } from 'react-native';

import type { Alert } from '@berlina/domain/alerts/schemas';
import { describeAlert, screenOf } from '@berlina/domain/alerts/wording';
import { createFormats } from '@berlina/domain/core/format';

import type { LocalNotification } from '@/device/background';
import { translators } from '@/locales/translator';
import { type AlertInbox, createAlertInbox } from '@/offline/alert-inbox';
import type { MemberStorage } from '@/offline/member-storage';

import type { Services } from './services';

const MAX_SHOWN_APART = 4;

function notificationsFor(alerts: Alert[], { preferences, session }: Services): LocalNotification[] {
  const { language } = preferences.getState();
  const { membership } = session.getState();
  if (!membership) return [];

  if (alerts.length > MAX_SHOWN_APART) {
    const t = translators[language];
    const title = t('alerts.several.title', { count: alerts.length });
    return [{ id: 'alerts', title, body: t('alerts.several.body'), path: '/alerts' }];
  }
  const formats = createFormats(language, membership.company);
  return alerts.map((alert) => {
    const { title, when, route, changes } = describeAlert(alert, language, formats);
    return { id: alert.id, title, body: [when, ...changes, route].join('\n'), path: screenOf(alert) };
  });
}

async function notify(alerts: Alert[], services: Services): Promise<void> {
  const { notifier } = services.device;
  // The first alert is when the system's question makes sense.
  if (AppState.currentState === 'active' && (await notifier.permission()) === 'undetermined') {
    await notifier.requestPermission();
  }
  for (const notification of notificationsFor(alerts, services)) await notifier.show(notification);
}

/** Fetches the member's alerts at every chance that an app without a push vendor gets. */
export function watchAlerts(services: Services, storage: MemberStorage): AlertInbox {
  const { api, device } = services;
  let notified: Promise<unknown> | undefined;

  const inbox = createAlertInbox({
    api,
    storage,
    windows: device.windows,
    onArrival: (alerts) => {
      // If the notification fails, the list still shows the alert.
      notified = notify(alerts, services).catch(() => undefined);
    },
  });
  // A background task must not end before the notification is out.
  const check = async (): Promise<void> => void (await inbox.sync().then(() => notified));

  void check();
  const stops = [
    inbox.close,
    device.background.onWake(check),
    device.push.onAlert(check),
    device.push.onChange((topics) => topics.includes('alerts') && check()),
  ];
  return { ...inbox, sync: check, close: () => stops.forEach((stop) => stop()) };
}
