import type { ReactElement } from 'react';

import type { InvoiceSummary } from '@berlina/domain/billing/invoices';

import { Chip } from '@/components/common/chip';
import { Detail } from '@/components/common/facts';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { DocumentCard, type ListedProps } from '../parts/document-cards';

const looks = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  issued: { tone: 'info', icon: 'clock-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  paid: { tone: 'success', icon: 'check' },
  credited: { tone: 'neutral', icon: 'cancel' },
  creditNote: { tone: 'neutral', icon: 'undo' },
} as const;

function stateOf({ kind, status, dueDate }: InvoiceSummary, today: string): keyof typeof looks {
  if (kind === 'creditNote') return kind;
  return status === 'issued' && dueDate && dueDate < today ? 'overdue' : status;
}

export function InvoiceChip({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const state = stateOf(invoice, useToday());
  return <Chip {...looks[state]} label={useTranslate()(`invoices.status.${state}`)} />;
}

export function InvoiceCard(props: ListedProps<InvoiceSummary>): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { kind, status, number, issueDate, dueDate, totalCents, mail } = props.item;
  const due = status === 'issued' && dueDate && t('invoices.dueOn', { day: formats.day(dueDate) });

  return (
    <DocumentCard
      {...props}
      icon="file-document-outline"
      detail={number ?? t('job.count', { count: props.item.jobCount })}
      cents={kind === 'creditNote' ? -totalCents : totalCents}
    >
      <InvoiceChip invoice={props.item} />
      <Detail icon="calendar-blank-outline" text={due || (issueDate && formats.day(issueDate))} />
      {mail?.status === 'failed' && (
        <Detail icon="email-alert-outline" colour="danger" text={t('invoices.undelivered')} />
      )}
    </DocumentCard>
  );
}
