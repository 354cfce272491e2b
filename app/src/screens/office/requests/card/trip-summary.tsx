import type { ReactElement } from 'react';

import { senderOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Detail, Details } from '@/components/common/facts';
import { Row, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { RouteRail } from '@/components/jobs/route-rail';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { useDesk } from '../request-desk';
import { GapChip } from './gap-chip';

export function TripSummary({ request }: { request: BookingRequest }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const desk = useDesk();
  const { date, time, pickup, dropoff, flight, passengers, name, returnDate, returnTime } = request.parsed;

  const when = (day: string | null, clock: string | null): string =>
    [day && formats.day(day, 'short'), clock].filter(Boolean).join(', ');
  const gap = (field: 'date' | 'time' | 'returnDate' | 'returnTime'): ReactElement | null =>
    request.parsed[field] ? null : (
      <GapChip label={t(`requests.add.${field}`)} onPress={() => desk.ask(field, request)} />
    );
  const wayBack = when(returnDate, returnTime);

  return (
    <>
      <Row gap="sm" wrap>
        {gap('date')}
        {(date ?? time) !== null && <Text variant="time">{when(date, time)}</Text>}
        {gap('time')}
      </Row>
      <Touchable onPress={() => desk.open(request.id)}>
        <Stack>
          <RouteRail
            route={{ pickupAddress: pickup, dropoffAddress: dropoff }}
            gaps={{ pickup: t('requests.add.pickup'), dropoff: t('requests.add.dropoff') }}
          />
          <Details>
            <Detail icon="airplane" text={flight} />
            <Detail
              icon="account-multiple-outline"
              text={passengers ? String(passengers) : t('requests.passengersUnknown')}
              colour={passengers ? 'secondary' : 'warning'}
            />
            <Detail icon="account-outline" text={name === senderOf(request) ? null : name} />
            <Detail icon="arrow-u-left-top" text={wayBack && t('requests.wayBack', { when: wayBack })} />
            <Detail icon="note-text-outline" text={request.notes} />
          </Details>
        </Stack>
      </Touchable>
      {Boolean(returnDate) !== Boolean(returnTime) && <Row>{gap('returnDate') ?? gap('returnTime')}</Row>}
    </>
  );
}
