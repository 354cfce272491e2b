import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { dayOf, MINUTE_MS } from '@berlina/domain/core/time';

import { Card, HeroCard } from '@/components/common/card';
import { Row, Rule, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { useNow, useTimeWords } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

import { JobRoute } from '../job-parts/job-route';
import { JobDetails, MyJobChip, PickupTime } from '../job-parts/job-summary';
import { MilestoneButtons, NextStepButton } from '../job-parts/next-step';
import { OfficeChangeNotice } from '../job-parts/office-change-notice';
import { useNavigate } from '../navigate/use-navigate';

const COUNTDOWN_MINUTES = 6 * 60;

function useHeadline(job: MyJob): string {
  const t = useTranslate();
  const formats = useFormats();
  const { duration, dayName } = useTimeWords();
  const minutesLeft = Math.ceil((Date.parse(job.pickupAt) - useNow()) / MINUTE_MS);
  const day = dayName(dayOf(job.pickupAt));

  if (minutesLeft < -COUNTDOWN_MINUTES) return t('myJobs.stillOpen', { day });
  if (job.boardedAt) return t('myJobs.onBoardSince', { time: formats.time(job.boardedAt) });
  if (job.arrivedAt) return t('myJobs.waitingSince', { time: formats.time(job.arrivedAt) });
  if (job.startedAt) return t('myJobs.startedAt', { time: formats.time(job.startedAt) });
  if (minutesLeft > COUNTDOWN_MINUTES) return t('myJobs.nextOn', { day });
  return minutesLeft > 0 ? t('myJobs.nextIn', { duration: duration(minutesLeft) }) : t('myJobs.due');
}

/** The running or next job, with all that the driver does to it. */
export function HeroJobCard({ job }: { job: MyJob }): ReactElement {
  const navigation = useNavigation();
  const { buttons } = useNavigate(job);
  const headline = useHeadline(job);

  return (
    <HeroCard>
      <Touchable onPress={() => navigation.navigate('MyJob', { jobId: job.id })}>
        <Stack>
          <Row gap="sm" spread wrap>
            <Stack gap="none">
              <Text variant="small" colour="gold">
                {headline}
              </Text>
              <PickupTime job={job} variant="display" />
            </Stack>
            <MyJobChip job={job} />
          </Row>
          <JobRoute job={job} />
          <Rule />
          <JobDetails job={job} />
        </Stack>
      </Touchable>
      <OfficeChangeNotice job={job} />
      <MilestoneButtons job={job} />
      <Row gap="sm" wrap>
        {buttons}
        <NextStepButton job={job} />
      </Row>
    </HeroCard>
  );
}

export function MyJobCard({ job }: { job: MyJob }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('MyJob', { jobId: job.id })}>
      <Row gap="sm" spread wrap>
        <PickupTime job={job} variant="time" />
        <MyJobChip job={job} />
      </Row>
      <JobRoute job={job} />
      <JobDetails job={job} />
    </Card>
  );
}
