import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { quotedPrice } from '@berlina/domain/billing/money';
import { convertQuote, getQuote, type Quote } from '@berlina/domain/billing/quotes';
import { quoteTitle } from '@berlina/domain/billing/titles';

import { useReply, useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { showToast } from '@/components/common/overlays';
import { PendingScreen } from '@/components/common/pending-screen';
import { useGoBack } from '@/hooks/use-go-back';
import { usePreference } from '@/hooks/use-services';
import { useFormats, useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { JobFormScreen } from '../../job/job-form';
import { useJobEditor } from '../../job/use-job-editor';
import { CarriedOverDetails } from './carried-over-details';

function QuotedJobForm({ quote }: { quote: Quote }): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const [language] = usePreference('language');
  const goBack = useGoBack();
  const convert = useWrite(convertQuote);
  const { tripDate, tripTime, clientPaymentMethod } = quote;
  const { currency } = useSignedIn().company;
  const isInCompanyCurrency = quote.currency === currency;

  const editor = useJobEditor({
    values: {
      clientId: quote.clientId,
      date: tripDate ?? undefined,
      pickupAt: tripDate && tripTime ? `${tripDate}T${tripTime}` : undefined,
      pickupAddress: quote.pickupAddress ?? '',
      dropoffAddress: quote.dropoffAddress,
      passengerCount: quote.passengerCount ?? 1,
      flightNumber: quote.flightNumber,
      notes: quote.requestNotes,
      paymentMethod: clientPaymentMethod,
      priceCents: isInCompanyCurrency ? quotedPrice(quote, clientPaymentMethod) : null,
      officeNotes: quoteTitle(quote, language),
    },
    save: (body) => convert.mutateAsync({ params: quote, body }),
    onSaved: ({ reference }) => {
      goBack();
      showToast({ message: t('editor.saved', { reference }) });
    },
  });

  const { control, getValues, setValue } = editor.form;
  const method = useWatch({ control, name: 'paymentMethod' }) ?? clientPaymentMethod;
  useEffect(() => {
    if (isInCompanyCurrency) setValue('priceCents', quotedPrice(quote, method, getValues('priceCents')));
  }, [quote, isInCompanyCurrency, method, getValues, setValue]);
  const total = money(quote.totalCents, quote.currency);

  return (
    <JobFormScreen title={t('quotes.convert')} editor={editor}>
      {isInCompanyCurrency ? (
        <Banner
          tone="gold"
          icon="file-edit-outline"
          message={t('quotes.priceFollows', { total, net: money(quote.netCents) })}
        />
      ) : (
        <Banner tone="warning" message={t('quotes.otherCurrency', { total, currency })} />
      )}
      <CarriedOverDetails quote={quote} editor={editor} />
    </JobFormScreen>
  );
}

export function ConvertQuoteScreen({ route }: ScreenProps<'ConvertQuote'>): ReactElement {
  const t = useTranslate();
  const query = useReply(getQuote, { params: { id: route.params.quoteId } });
  return query.data ? (
    <QuotedJobForm quote={query.data} />
  ) : (
    <PendingScreen title={t('quotes.convert')} query={query} />
  );
}
