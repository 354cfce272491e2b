import type { ReactElement } from 'react';

import { dayOf } from '@berlina/domain/core/time';
import { SNAPSHOT_DAYS_BACK } from '@berlina/domain/driving/snapshot';
import { isOpen } from '@berlina/domain/jobs/status';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { useTimeWords } from '@/hooks/use-clock';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useTranslate } from '@/hooks/use-translate';

import { GroupedJobs } from './grouped-jobs';

export function PastJobsScreen(): ReactElement {
  const t = useTranslate();
  const { dayName } = useTimeWords();
  const finished = useDriverState('jobs').filter(({ status }) => !isOpen(status));

  return (
    <Screen fixed title={t('myJobs.past')} banner={null}>
      <GroupedJobs
        jobs={finished.reverse()}
        groupOf={({ pickupAt }) => dayName(dayOf(pickupAt))}
        empty={<EmptyState icon="history" message={t('myJobs.noPast', { days: SNAPSHOT_DAYS_BACK })} />}
      />
    </Screen>
  );
}
