import type { ReactElement } from 'react';

import { fieldInWords, type RequestField } from '@berlina/domain/requests/labels';
import { NEEDED_FIELDS, tripOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { FieldRow } from '@/components/forms/field-groups';
import { WholeNumberField } from '@/components/forms/number-fields';
import { DateField, TimeField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import type { Editor } from '@/components/forms/use-editor';
import type { FieldProps } from '@/components/forms/use-field';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { InAmber } from './in-amber';
import type { TypedRequest } from './use-corrections';

type Values = Partial<Record<RequestField, string | number | null>>;

// Most trips have no flight or return, so a blank there is no gap.
const EXPECTED_FIELDS: RequestField[] = [...NEEDED_FIELDS, 'dropoff', 'passengers', 'name', 'phone'];

const controls: Record<RequestField, (props: FieldProps<TypedRequest>) => ReactElement> = {
  date: (props) => <DateField {...props} optional />,
  time: (props) => <TimeField {...props} optional />,
  pickup: (props) => <TextField {...props} />,
  dropoff: (props) => <TextField {...props} />,
  passengers: (props) => <WholeNumberField {...props} />,
  flight: (props) => <TextField {...props} kind="code" />,
  returnDate: (props) => <DateField {...props} optional />,
  returnTime: (props) => <TimeField {...props} optional />,
  name: (props) => <TextField {...props} kind="name" />,
  phone: (props) => <TextField {...props} kind="phone" />,
  fromEmail: (props) => <TextField {...props} kind="email" />,
  notes: (props) => <TextField {...props} kind="notes" />,
};

export function RequestFields({
  editor,
  draft,
}: {
  editor: Editor<TypedRequest>;
  draft: BookingRequest;
}): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const isBooking = draft.kind === 'booking';
  const known: Values = draft.parsed;
  const booked: Values = draft.job ? tripOf(draft.job) : {};

  function field(name: RequestField): ReactElement {
    const isGap = isBooking && EXPECTED_FIELDS.includes(name) && !known[name];
    const asBooked = fieldInWords(name, booked[name], formats);
    const gapHint = t(NEEDED_FIELDS.some((needed) => needed === name) ? 'requests.needed' : 'requests.notStated');
    const hint = isGap ? gapHint : asBooked && t('requests.booked', { value: asBooked });
    return (
      <InAmber when={isGap}>{controls[name]({ editor, name, hint, label: t(`requests.fields.${name}`) })}</InAmber>
    );
  }

  if (draft.kind === 'cancellation') return <Card>{field('fromEmail')}</Card>;
  return (
    <>
      <Card>
        <SectionTitle title={t('requests.trip')} />
        <FieldRow>
          {field('date')}
          {field('time')}
        </FieldRow>
        {field('pickup')}
        {field('dropoff')}
        <FieldRow>
          {field('passengers')}
          {field('flight')}
        </FieldRow>
        {isBooking && (
          <FieldRow>
            {field('returnDate')}
            {field('returnTime')}
          </FieldRow>
        )}
      </Card>
      <Card>
        {isBooking && <SectionTitle title={t('requests.passenger')} />}
        {isBooking && field('name')}
        {isBooking && field('phone')}
        {field('fromEmail')}
        {isBooking && field('notes')}
      </Card>
    </>
  );
}
