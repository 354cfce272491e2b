import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/layout';
import { askFirst } from '@/components/common/overlays';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { type MyJob, runningJob } from '@/offline/driver-view';

/** The gold button: Start or Close. */
export function NextStepButton({ job, tall }: { job: MyJob; tall?: boolean }): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const running = runningJob(useDriverState('jobs'));
  const close = ({ id }: MyJob): void => navigation.navigate('CloseJob', { jobId: id });

  async function start(): Promise<void> {
    const closesFirst =
      running &&
      (await askFirst({
        title: t('starting.stillRunning', { reference: running.reference }),
        message: running.pickupAddress,
        confirmLabel: t('starting.closeFirst'),
        cancelLabel: t('starting.leaveRunning'),
      }));
    if (closesFirst) close(running);
    else navigation.navigate('StartJob', { jobId: job.id });
  }

  if (job.status === 'assigned')
    return <Button grow tall={tall} look="gold" label={t('starting.title')} onPress={() => void start()} />;
  return job.status === 'started' ? (
    <Button grow tall={tall} look="gold" label={t('closing.title')} onPress={() => close(job)} />
  ) : null;
}

/** The optional one-tap times of a started job. Arrived keeps its place, so that a second tap can't board the passenger. */
export function MilestoneButtons({ job }: { job: MyJob }): ReactElement | null {
  const t = useTranslate();
  const { driver } = useSignedIn();
  if (job.status !== 'started' || job.boardedAt) return null;

  return (
    <Row gap="sm" wrap>
      <Button
        grow
        look="tinted"
        disabled={job.arrivedAt !== null}
        label={t('myJobs.arrived')}
        onPress={() => driver.record({ job, report: { kind: 'arrive' } })}
      />
      <Button
        grow
        look="tinted"
        label={t('myJobs.onBoard')}
        onPress={() => driver.record({ job, report: { kind: 'board' } })}
      />
    </Row>
  );
}
