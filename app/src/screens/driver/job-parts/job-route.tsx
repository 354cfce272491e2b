import type { ReactElement } from 'react';

import { Text } from '@/components/common/text';
import { RouteRail } from '@/components/jobs/route-rail';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';
import { isRedacted } from '@/offline/running-jobs';

interface Props {
  job: MyJob;
  onPressPlace?: (index: number) => void;
}

/** The job's route, or its reference if the route is no longer on the device. */
export function JobRoute({ job, onPressPlace }: Props): ReactElement {
  const t = useTranslate();
  if (isRedacted(job)) return <Text variant="strong">{t('job.title', { reference: job.reference })}</Text>;
  return <RouteRail route={job} onPressPlace={onPressPlace} />;
}
