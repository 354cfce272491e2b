import type { ReactElement } from 'react';

import { isProgress } from '@berlina/domain/driving/actions';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Stack } from '@/components/common/layout';
import { askFirst } from '@/components/common/overlays';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

/** Says what the office changed while the driver was on the job. */
export function OfficeChangeNotice({ job }: { job: MyJob }): ReactElement | null {
  const t = useTranslate();
  const { driver } = useSignedIn();
  const isStillSending = useDriverState('entries').some(({ action }) => action.jobId === job.id && isProgress(action));
  if (!job.crossing && !job.isWithOffice) return null;

  const isRunning = job.status === 'started' && job.crossing !== null;
  async function takeOfficeVersion(): Promise<void> {
    const question = {
      title: t('crossing.takeTitle'),
      message: t('crossing.takeMessage'),
      confirmLabel: t('crossing.take'),
    };
    if (await askFirst(question)) await driver.takeOfficeVersion(job.id);
  }

  return (
    <Stack gap="sm">
      <Banner
        tone="warning"
        title={job.crossing ? t(`crossing.${job.crossing}`) : undefined}
        message={t(isRunning ? 'crossing.stillOpen' : 'crossing.held')}
      />
      {isRunning && !isStillSending && <Button label={t('crossing.take')} onPress={takeOfficeVersion} />}
    </Stack>
  );
}
