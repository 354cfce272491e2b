import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { dayOf, HOUR_MS } from '@berlina/domain/core/time';
import { isOpen } from '@berlina/domain/jobs/status';

import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { SyncBanner } from '@/components/driving/sync-banner';
import { useNow, useTimeWords, useToday } from '@/hooks/use-clock';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useOnline } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { type MyJob, runningJob } from '@/offline/driver-view';

import { LastUpdate } from '../job-parts/last-update';
import { LocationNote } from '../job-parts/location-consent';
import { GroupedJobs } from './grouped-jobs';
import { HeroJobCard } from './job-cards';

const RECENTLY_MS = 6 * HOUR_MS;

export function MyJobsScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { dayName } = useTimeWords();
  const today = useToday();
  const now = useNow();
  const isOnline = useOnline();
  const jobs = useDriverState('jobs');

  const open = jobs.filter(({ status }) => isOpen(status));
  const hero = runningJob(open) ?? open[0];
  const isFresh = (job: MyJob): boolean =>
    job.isWithOffice || dayOf(job.pickupAt) === today || now - Date.parse(job.closedAt ?? '') < RECENTLY_MS;
  const done = jobs.filter((job) => job.status === 'closed' && isFresh(job));
  const noJobsAhead = <EmptyState icon="steering" message={t('myJobs.empty')} />;

  const groupOf = ({ status, pickupAt }: MyJob): string => {
    if (status === 'closed') return t('myJobs.done');
    return dayOf(pickupAt) === today ? t('myJobs.laterToday') : dayName(dayOf(pickupAt));
  };

  return (
    <Screen
      fixed
      overline={useFormats().day(today, 'full')}
      title={t('tabs.MyJobs')}
      banner={<SyncBanner />}
      actions={
        <Button
          round
          look="surface"
          icon="history"
          label={t('myJobs.past')}
          onPress={() => navigation.navigate('PastJobs')}
        />
      }
    >
      {!isOnline && <LastUpdate />}
      <GroupedJobs
        jobs={[...open.filter((job) => job !== hero), ...done]}
        groupOf={groupOf}
        header={
          hero ? (
            <>
              <HeroJobCard job={hero} />
              <LocationNote job={hero} />
            </>
          ) : (
            done.length > 0 && noJobsAhead
          )
        }
        empty={hero ? undefined : noJobsAhead}
        footer={isOnline ? <LastUpdate /> : undefined}
      />
    </Screen>
  );
}
