import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Alert } from '@berlina/domain/alerts/schemas';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { CardList } from '@/components/common/card-list';
import { CountBadge } from '@/components/common/chip';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { NotificationsOff } from '@/components/shell/notifications-off';
import { useAlerts } from '@/hooks/use-alerts';
import { useOnline } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { AlertCard } from './alert-card';

function useUnseenCount(): number {
  return useAlerts().data?.filter(({ readAt }) => !readAt).length ?? 0;
}

export function AlertsBadge(): ReactElement {
  return <CountBadge count={useUnseenCount()} />;
}

export function AlertsScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { markSeen } = useSignedIn().alerts;
  const alerts = useAlerts();
  const count = useUnseenCount();
  const isOnline = useOnline();

  function cardOf(alert: Alert): ReactElement {
    const isAboutJob = ({ jobId }: Alert): boolean => jobId === alert.jobId;
    const opensJob = !alerts.data?.find(isAboutJob)?.takenAway;
    const onPress = (): void => {
      // Without the job to look at, an older alert says nothing of the newer ones.
      void markSeen((other) => isAboutJob(other) && (opensJob || other.sentAt <= alert.sentAt));
      if (opensJob) navigation.navigate('MyJob', { jobId: alert.jobId });
    };
    return <AlertCard alert={alert} opensJob={opensJob} onPress={onPress} />;
  }

  return (
    <Screen
      overline={count > 0 ? t('alerts.unseen', { count }) : alerts.data ? t('alerts.allSeen') : ''}
      title={t('tabs.Alerts')}
      actions={
        count > 0 && (
          <Button
            round
            look="surface"
            icon="check-all"
            label={t('alerts.markAll')}
            onPress={() => void markSeen(() => true)}
          />
        )
      }
      banner={
        !isOnline && <Banner icon="cloud-off-outline" title={t('common.offline.title')} message={t('alerts.offline')} />
      }
      fixed
    >
      {isOnline && <NotificationsOff />}
      <CardList
        query={alerts}
        renderItem={cardOf}
        empty={<EmptyState icon="bell-outline" message={t('alerts.empty')} />}
      />
    </Screen>
  );
}
