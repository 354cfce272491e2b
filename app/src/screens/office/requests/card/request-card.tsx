import type { ReactElement } from 'react';

import { trayOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Card } from '@/components/common/card';
import { Row, Rule } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';

import { useDesk } from '../request-desk';
import { AnswerButtons, hasNextStep } from './answer-buttons';
import { Flags } from './flags';
import { MeantJob } from './meant-job';
import { Outcome } from './outcome';
import { Payer } from './payer';
import { Sender } from './sender';
import { TripSummary } from './trip-summary';

const EXCERPT_LENGTH = 300;

function Excerpt({ request: { id, rawText } }: { request: BookingRequest }): ReactElement | null {
  const desk = useDesk();
  const [firstLine, ...rest] = rawText
    .slice(0, EXCERPT_LENGTH)
    .trim()
    .split(/\s*\n\s*/);
  if (!firstLine) return null;
  return (
    <Touchable onPress={() => desk.open(id)}>
      <Text variant="small" colour="secondary" numberOfLines={3}>
        <Text variant="smallStrong">{firstLine}</Text> {rest.join(' ')}
      </Text>
    </Touchable>
  );
}

function Gist({ request }: { request: BookingRequest }): ReactElement {
  if (request.status !== 'pending') return <Outcome request={request} />;
  if (trayOf(request) === 'other') return <Excerpt request={request} />;
  const isBooking = request.kind === 'booking';
  return (
    <>
      <Flags request={request} />
      {(!isBooking || !request.parsed.pickup) && <Excerpt request={request} />}
      {isBooking && <TripSummary request={request} />}
      {isBooking ? <Payer request={request} /> : <MeantJob request={request} />}
    </>
  );
}

/** The card of the request that is open beside the list has no buttons, which would ignore unsaved corrections. */
export function RequestCard({ request, isOpen }: { request: BookingRequest; isOpen: boolean }): ReactElement {
  const desk = useDesk();
  return (
    <Card outline={isOpen ? 'goldFill' : undefined}>
      <Sender request={request} onPress={() => desk.open(request.id)} />
      <Rule />
      <Gist request={request} />
      {!isOpen && hasNextStep(request) && (
        <Row key={request.id} gap="sm">
          <AnswerButtons request={request} />
        </Row>
      )}
    </Card>
  );
}
