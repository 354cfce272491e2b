import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Line } from '@berlina/domain/billing/documents';
import { type Quote, type QuoteForm, quoteForm, quoteTotals } from '@berlina/domain/billing/quotes';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Card, HeroCard } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { FieldRow } from '@/components/forms/field-groups';
import { FormScreen } from '@/components/forms/form-frames';
import { DecimalField, WholeNumberField } from '@/components/forms/number-fields';
import { DateField, TimeField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { EntryField } from '@/components/registries/entry-picker';
import { useTranslate } from '@/hooks/use-translate';

import { TotalRows, typedRate } from '../parts/lines';
import { LinesField } from '../parts/lines-field';
import { useNewerVersion } from '../parts/use-newer-version';
import { SenderAsClient } from './sender-as-client';

interface Props {
  title: string;
  values: QuoteForm;
  /** The booking request that it answers. */
  request?: BookingRequest;
  save: (form: QuoteForm) => Promise<Quote>;
  onSaved: (quote: Quote) => void;
}

export function QuoteFormScreen({ title, request, ...options }: Props): ReactElement {
  const t = useTranslate();
  const editor = useEditor({ schema: quoteForm, ...options });
  const { control, setValue } = editor.form;
  const [clientId, lines, rate] = useWatch({ control, name: ['clientId', 'lines', 'vatBasisPoints'] });
  const route = useWatch({ control, name: ['pickupAddress', 'dropoffAddress'] });
  const priced = { lines: lines as Line[], vatBasisPoints: typedRate(rate) };
  useNewerVersion(editor.problem, options.values.version, (version) => setValue('version', version));

  return (
    <FormScreen title={title} editor={editor}>
      <Card>
        <EntryField editor={editor} name="clientId" registry="clients" label={t('job.client')} />
        {request && !clientId && (
          <SenderAsClient request={request} onAdded={(id) => setValue('clientId', id, { shouldValidate: true })} />
        )}
        <FieldRow>
          <DateField editor={editor} name="validUntil" label={t('quotes.validUntil')} />
          <DecimalField editor={editor} name="vatBasisPoints" unit="%" label={t('billing.vatRate')} />
        </FieldRow>
      </Card>
      <SectionTitle title={t('quotes.lines')} />
      <Card>
        <LinesField editor={editor} name="lines" firstDescription={route.filter(Boolean).join(' - ')} />
      </Card>
      <HeroCard>
        <TotalRows totals={{ ...priced, ...quoteTotals(priced) }} />
      </HeroCard>
      <SectionTitle title={t('quotes.trip')} />
      <Card>
        <FieldRow>
          <DateField optional editor={editor} name="tripDate" label={t('quotes.date')} />
          <TimeField optional editor={editor} name="tripTime" label={t('quotes.time')} />
        </FieldRow>
        <TextField editor={editor} name="pickupAddress" kind="name" label={t('job.pickup')} />
        <TextField editor={editor} name="dropoffAddress" kind="name" label={t('job.dropoff')} />
        <FieldRow>
          <WholeNumberField editor={editor} name="passengerCount" label={t('job.passengers')} />
          <TextField editor={editor} name="flightNumber" kind="code" label={t('requests.fields.flight')} />
        </FieldRow>
        <FieldRow>
          <DateField optional editor={editor} name="returnDate" label={t('requests.fields.returnDate')} />
          <TimeField optional editor={editor} name="returnTime" label={t('requests.fields.returnTime')} />
        </FieldRow>
        <TextField editor={editor} name="passengerName" kind="name" label={t('quotes.passengerName')} />
        <TextField editor={editor} name="passengerPhone" kind="phone" label={t('quotes.passengerPhone')} />
        <TextField editor={editor} name="notes" kind="notes" label={t('billing.notes')} />
      </Card>
    </FormScreen>
  );
}
