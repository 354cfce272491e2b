import { type ReactElement, useState } from 'react';

import type { RegistryName } from '@berlina/domain/registries/schemas';

import { useEntryJobs } from '@/api/registries';
import { SectionTitle } from '@/components/common/section-title';
import { Segmented } from '@/components/common/segmented';
import { JobCard } from '@/components/jobs/job-card';
import { useTranslate } from '@/hooks/use-translate';

import { GrowingList } from './growing-list';

const PERIODS = ['upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

interface Props {
  registry: RegistryName;
  id: string;
}

function JobsOfPeriod({ registry, id, when }: Props & { when: Period }): ReactElement {
  const t = useTranslate();
  return (
    <GrowingList query={useEntryJobs(registry, id, { when })} empty={t(`entry.jobs.none.${when}`)}>
      {(jobs) => jobs.map((job) => <JobCard key={job.id} job={job} dated />)}
    </GrowingList>
  );
}

export function EntryJobs(props: Props): ReactElement {
  const t = useTranslate();
  const [when, setWhen] = useState<Period>('upcoming');
  const options = PERIODS.map((value) => ({ value, label: t(`entry.jobs.${value}`) }));
  return (
    <>
      <SectionTitle title={t('entry.jobs.title')} />
      <Segmented label={t('entry.jobs.title')} options={options} value={when} onChange={setWhen} />
      <JobsOfPeriod key={when} {...props} when={when} />
    </>
  );
}
