import type { ReactElement } from 'react';

import { getInvoice } from '@berlina/domain/billing/invoice-endpoints';
import { formOf, type InvoiceForm } from '@berlina/domain/billing/invoices';
import { type BillingSettings, getBillingSettings } from '@berlina/domain/billing/settings';
import { type BillableJob, listBillableJobs, usualRateFor } from '@berlina/domain/billing/to-invoice';

import { useReply } from '@/api/hooks';
import { useEntry } from '@/api/registries';
import { PendingScreen } from '@/components/common/pending-screen';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { InvoiceFormScreen } from './invoice-form';

function newForm(clientId: string, jobs: BillableJob[], settings: BillingSettings): InvoiceForm {
  return {
    clientId,
    jobIds: jobs.map(({ id }) => id),
    rebilledJobIds: [],
    extraLines: [],
    vatBasisPoints: usualRateFor(jobs, settings.defaultVatBasisPoints),
    exemptionCode: settings.exemptionCode,
    notes: '',
  };
}

export function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactElement {
  const t = useTranslate();
  const { clientId, draftId, paidJobId } = route.params;
  const title = t(draftId ? 'invoicing.editDraft' : 'invoices.new');
  // Never from the cache, since the first ticks are made from this list.
  const jobs = useReply(listBillableJobs, { query: { clientId, draftId, paidJobId } }, { gcTime: 0 });
  const draft = useReply(getInvoice, { params: { id: draftId ?? '' } }, { enabled: Boolean(draftId) });
  const settings = useReply(getBillingSettings, {});
  const client = useEntry('clients', clientId);

  if (!jobs.data) return <PendingScreen title={title} query={jobs} />;
  if (!settings.data) return <PendingScreen title={title} query={settings} />;
  if (!client.data) return <PendingScreen title={title} query={client} />;
  if (draftId && !draft.data) return <PendingScreen title={title} query={draft} />;

  const { items } = jobs.data;
  const firstTicked = items.filter(({ id, amountCents }) => (paidJobId ? id === paidJobId : amountCents !== null));
  const values = draft.data ? formOf(draft.data) : newForm(clientId, firstTicked, settings.data);
  return (
    <InvoiceFormScreen
      title={title}
      client={client.data}
      jobs={paidJobId ? [...new Set([...firstTicked, ...items])] : items}
      values={values}
      draftId={draftId}
      isAlreadyPaid={Boolean(paidJobId)}
    />
  );
}
