import type { ReactElement } from 'react';

import { dayOf } from '@berlina/domain/core/time';
import { nextPlaces } from '@berlina/domain/driving/places';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Row, Rule, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { pinsOf } from '@/components/jobs/map-pins';
import { useDevice } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import type { MyJob } from '@/offline/driver-view';

import { JobRoute } from '../job-parts/job-route';
import { PickupTime } from '../job-parts/job-summary';
import { MilestoneButtons } from '../job-parts/next-step';
import { useNavigate } from '../navigate/use-navigate';

export function RouteCard({ job }: { job: MyJob }): ReactElement {
  const formats = useFormats();
  const { RouteMap } = useDevice();
  const { buttons, goTo } = useNavigate(job);
  const pins = pinsOf(job);

  return (
    <Card>
      <Row gap="sm" spread wrap>
        <Stack gap="none">
          <Text variant="small" colour="secondary">
            {formats.day(dayOf(job.pickupAt), 'full')}
          </Text>
          <PickupTime job={job} variant="display" />
        </Stack>
        {job.flightNumber ? <Chip tone="gold" icon="airplane-landing" label={job.flightNumber} /> : null}
      </Row>
      {RouteMap && pins.length > 0 ? <RouteMap pins={pins} /> : <Rule />}
      <JobRoute job={job} onPressPlace={goTo} />
      {job.notes ? <Banner tone="gold" icon="note-text-outline" message={job.notes} /> : null}
      {nextPlaces(job).length > 0 && (
        <Row gap="sm" wrap>
          {buttons}
        </Row>
      )}
      <MilestoneButtons job={job} />
    </Card>
  );
}
