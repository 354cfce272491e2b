import type { ReactElement, ReactNode } from 'react';

import { atHand } from '@/api/hooks';
import { CardList } from '@/components/common/card-list';
import { SectionTitle } from '@/components/common/section-title';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useSignedIn } from '@/hooks/use-signed-in';
import type { MyJob } from '@/offline/driver-view';

import { MyJobCard } from './job-cards';

interface Props {
  jobs: MyJob[];
  groupOf: (job: MyJob) => string;
  empty?: ReactElement;
  header?: ReactNode;
  footer?: ReactElement;
}

export function GroupedJobs({ jobs, groupOf, ...list }: Props): ReactElement {
  const { driver } = useSignedIn();
  const error = useDriverState('snapshotError');
  // Before the first fetch there is no list at all, which must not look like an empty one.
  const query = useDriverState('snapshot') ? atHand(jobs) : { data: undefined, error, refetch: driver.refresh };

  const renderJob = (job: MyJob, index: number): ReactElement => {
    const before = jobs[index - 1];
    return (
      <>
        {(!before || groupOf(before) !== groupOf(job)) && <SectionTitle quiet title={groupOf(job)} />}
        <MyJobCard job={job} />
      </>
    );
  };
  return <CardList query={query} renderItem={renderJob} {...list} />;
}
