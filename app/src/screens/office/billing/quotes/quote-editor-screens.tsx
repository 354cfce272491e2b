import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { createQuote, getQuote, QUOTE_VALID_DAYS, quoteForm, updateQuote } from '@berlina/domain/billing/quotes';
import { getBillingSettings } from '@berlina/domain/billing/settings';
import { formatPhone } from '@berlina/domain/core/phone';
import { shiftDay } from '@berlina/domain/core/time';
import { getRequest } from '@berlina/domain/requests/endpoints';
import { getPassengerName } from '@berlina/domain/requests/rules';

import { useReply, useWrite } from '@/api/hooks';
import { PendingScreen } from '@/components/common/pending-screen';
import { useToday } from '@/hooks/use-clock';
import { useGoBack } from '@/hooks/use-go-back';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { QuoteFormScreen } from './quote-form';

export function NewQuoteScreen({ route }: ScreenProps<'NewQuote'>): ReactElement {
  const title = useTranslate()('quotes.new');
  const today = useToday();
  const navigation = useNavigation();
  const create = useWrite(createQuote);
  const { clientId, requestId = '' } = route.params ?? {};
  const settings = useReply(getBillingSettings, {});
  const request = useReply(getRequest, { params: { id: requestId } }, { enabled: Boolean(requestId) });
  if (!settings.data) return <PendingScreen title={title} query={settings} />;
  if (requestId && !request.data) return <PendingScreen title={title} query={request} />;

  const asked = request.data?.parsed;
  const values = {
    clientId: clientId ?? request.data?.clientId ?? '',
    requestId: request.data?.id,
    lines: [],
    vatBasisPoints: settings.data.defaultVatBasisPoints,
    validUntil: shiftDay(today, QUOTE_VALID_DAYS),
    tripDate: asked?.date ?? null,
    tripTime: asked?.time ?? null,
    pickupAddress: asked?.pickup ?? '',
    dropoffAddress: asked?.dropoff ?? '',
    passengerCount: asked?.passengers ?? null,
    flightNumber: asked?.flight ?? '',
    returnDate: asked?.returnDate ?? null,
    returnTime: asked?.returnTime ?? null,
    passengerName: (request.data && getPassengerName(request.data)) ?? '',
    passengerPhone: asked?.phone ? formatPhone(asked.phone) : '',
    notes: '',
  };
  return (
    <QuoteFormScreen
      title={title}
      values={values}
      request={request.data}
      save={(body) => create.mutateAsync({ body })}
      onSaved={({ id }) => navigation.dispatch(StackActions.replace('Quote', { quoteId: id }))}
    />
  );
}

export function EditQuoteScreen({ route }: ScreenProps<'EditQuote'>): ReactElement {
  const title = useTranslate()('quotes.edit');
  const goBack = useGoBack();
  const update = useWrite(updateQuote);
  const params = { id: route.params.quoteId };
  const query = useReply(getQuote, { params });
  if (!query.data) return <PendingScreen title={title} query={query} />;

  const values = quoteForm.parse(query.data);
  return (
    <QuoteFormScreen
      title={title}
      values={values}
      save={(body) => update.mutateAsync({ params, body })}
      onSaved={goBack}
    />
  );
}
