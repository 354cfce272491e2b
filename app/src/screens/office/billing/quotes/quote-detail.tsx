import type { ReactElement } from 'react';

import { deleteQuote, formatReturnTime, formatTripTime, getQuote, type Quote } from '@berlina/domain/billing/quotes';
import { documentNames, quoteTitle } from '@berlina/domain/billing/titles';

import { useReply, useWrite } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { Detail, Details, Fact } from '@/components/common/facts';
import { Row } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';
import { RouteRail } from '@/components/jobs/route-rail';
import { useGoBack } from '@/hooks/use-go-back';
import { usePreference } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { DeleteButton } from '../parts/delete-button';
import { DocumentHero } from '../parts/document-cards';
import type { DetailProps } from '../parts/document-list';
import { LinesCard } from '../parts/lines';
import { MailBanner } from '../parts/sending';
import { formatPassenger } from './format-passenger';
import { QuoteChip } from './quote-card';
import { ClientsAnswer, QuoteActions, QuoteNextStep } from './quote-steps';

function TripCard({ quote }: { quote: Quote }): ReactElement | null {
  const t = useTranslate();
  const formats = useFormats();
  const { pickupAddress, dropoffAddress, passengerCount, flightNumber } = quote;
  const when = formatTripTime(quote, formats);
  const returnTime = formatReturnTime(quote, formats);
  const passenger = formatPassenger(quote);
  if (![pickupAddress, dropoffAddress, passengerCount, flightNumber, when, returnTime, passenger].some(Boolean)) {
    return null;
  }
  return (
    <Card>
      {pickupAddress !== null && <RouteRail route={{ pickupAddress, dropoffAddress }} />}
      <Details>
        <Detail icon="map-marker-outline" text={pickupAddress ? null : dropoffAddress} />
        <Detail icon="calendar-blank-outline" text={when} />
        <Detail icon="account-multiple-outline" text={passengerCount?.toString()} />
        <Detail icon="airplane" text={flightNumber} />
        <Detail icon="arrow-u-left-top" text={returnTime && t('quotes.returnOn', { when: returnTime })} />
        <Detail icon="account-outline" text={passenger} />
      </Details>
    </Card>
  );
}

export function QuoteDetail({ id, onGone, beside }: DetailProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const [language] = usePreference('language');
  const remove = useWrite(deleteQuote);
  return (
    <Loaded query={useReply(getQuote, { params: { id } })}>
      {(quote) => (
        <>
          <DocumentHero title={quoteTitle(quote, language)} chip={<QuoteChip quote={quote} />} document={quote}>
            <Fact label={t('quotes.date')} value={formats.day(quote.quoteDate)} />
            <Fact label={t('quotes.validUntil')} value={formats.day(quote.validUntil)} />
          </DocumentHero>
          <MailBanner mail={quote.mail} />
          <QuoteActions quote={quote} />
          {beside && (
            <Row>
              <QuoteNextStep quote={quote} />
            </Row>
          )}
          <TripCard quote={quote} />
          <LinesCard document={quote} />
          {!quote.jobId && (
            <>
              <ClientsAnswer quote={quote} />
              <DeleteButton texts="quotes" remove={() => remove.mutateAsync({ params: quote }).then(onGone)} />
            </>
          )}
        </>
      )}
    </Loaded>
  );
}

export function QuoteScreen({ route }: ScreenProps<'Quote'>): ReactElement {
  const [language] = usePreference('language');
  const id = route.params.quoteId;
  const { data: quote } = useReply(getQuote, { params: { id } });
  return (
    <Screen title={documentNames[language].quote} footer={quote && <QuoteNextStep quote={quote} />}>
      <QuoteDetail id={id} onGone={useGoBack()} />
    </Screen>
  );
}
