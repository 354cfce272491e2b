import type { ReactElement } from 'react';

import { formatPhone } from '@berlina/domain/core/phone';
import { clockOf, dayOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { CallButton } from '@/components/common/call-button';
import { Card, HeroCard } from '@/components/common/card';
import { Detail, Details, Fact } from '@/components/common/facts';
import { Initials } from '@/components/common/icon-circle';
import { Ruled, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { RouteRail } from '@/components/jobs/route-rail';
import { useTimeWords } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';

import { CrewFacts, PriceFacts } from './job-facts';

/** The whole plan, to read while it can't be edited. */
export function JobSummary({ job }: { job: OfficeJob }): ReactElement {
  const t = useTranslate();
  const { dayName, duration } = useTimeWords();
  const driver = { id: 'driver', name: job.driverName ?? '', phone: job.driverPhone, notes: t('job.driver') };
  const people = driver.phone ? [...job.passengers, driver] : job.passengers;

  return (
    <>
      <HeroCard>
        <Stack gap="none">
          <Text variant="small" colour="gold">
            {dayName(dayOf(job.pickupAt))}
          </Text>
          <Text variant="display" figures>
            {clockOf(job.pickupAt)}
          </Text>
        </Stack>
        <RouteRail route={job} />
        <Details>
          <Detail icon="airplane" text={job.flightNumber} />
          <Detail icon="account-multiple-outline" text={String(job.passengerCount)} />
          <Detail icon="timer-outline" text={job.durationMinutes ? duration(job.durationMinutes) : null} />
        </Details>
      </HeroCard>
      <Card>
        <Fact fullWidth label={t('job.client')} value={job.clientName} />
        <CrewFacts job={job} />
        <PriceFacts job={job} />
        <Fact fullWidth label={t('editor.field.notes')} value={job.notes} />
        <Fact fullWidth label={t('editor.field.officeNotes')} value={job.officeNotes} />
      </Card>
      {people.length > 0 && (
        <Card>
          <Ruled>
            {people.map(({ id, name, phone, notes }) => (
              <ListRow
                key={id}
                leading={<Initials name={name} />}
                title={name}
                detail={[phone && formatPhone(phone), notes].filter(Boolean).join(' · ')}
              >
                <CallButton name={name} phone={phone} />
              </ListRow>
            ))}
          </Ruled>
        </Card>
      )}
    </>
  );
}
