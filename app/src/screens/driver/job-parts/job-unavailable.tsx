import type { ReactElement } from 'react';

import { getJob } from '@berlina/domain/jobs/endpoints';

import { useReply } from '@/api/hooks';
import { EmptyState } from '@/components/common/empty-state';
import { Loaded, Skeleton } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useTranslate } from '@/hooks/use-translate';

/** For a job that isn't on the device. The server says whether that is because it is someone else's. */
export function JobUnavailable({ jobId }: { jobId: string }): ReactElement {
  const t = useTranslate();
  const hasSnapshot = useDriverState('snapshot') !== null;
  return (
    <Screen title={t('myJobs.job')} banner={null}>
      <Loaded query={useReply(getJob, { params: { id: jobId } })}>
        {() => (hasSnapshot ? <EmptyState icon="steering-off" message={t('myJobs.notListed')} /> : <Skeleton />)}
      </Loaded>
    </Screen>
  );
}
