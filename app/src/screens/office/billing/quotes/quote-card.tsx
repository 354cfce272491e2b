import type { ReactElement } from 'react';

import { formatTripTime, type QuoteSummary } from '@berlina/domain/billing/quotes';
import { quoteTitle } from '@berlina/domain/billing/titles';

import { Chip } from '@/components/common/chip';
import { Detail } from '@/components/common/facts';
import { useToday } from '@/hooks/use-clock';
import { usePreference } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { DocumentCard, type ListedProps } from '../parts/document-cards';

const looks = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
  undelivered: { tone: 'danger', icon: 'email-alert-outline' },
  accepted: { tone: 'success', icon: 'check' },
  converted: { tone: 'gold', icon: 'car-outline' },
  declined: { tone: 'danger', icon: 'close' },
} as const;

function stateOf({ status, jobId, validUntil, mail }: QuoteSummary, today: string): keyof typeof looks {
  if (status !== 'sent') return jobId ? 'converted' : status;
  if (mail?.status === 'failed') return 'undelivered';
  return validUntil < today ? 'expired' : status;
}

export function QuoteChip({ quote }: { quote: QuoteSummary }): ReactElement {
  const state = stateOf(quote, useToday());
  return <Chip {...looks[state]} label={useTranslate()(`quotes.status.${state}`)} />;
}

export function QuoteCard(props: ListedProps<QuoteSummary>): ReactElement {
  const formats = useFormats();
  const [language] = usePreference('language');
  const { item: quote } = props;
  return (
    <DocumentCard {...props} icon="file-edit-outline" detail={quoteTitle(quote, language)} cents={quote.totalCents}>
      <QuoteChip quote={quote} />
      <Detail icon="calendar-blank-outline" text={formatTripTime(quote, formats)} />
    </DocumentCard>
  );
}
