import { type ReactElement, useState } from 'react';

import { creditInvoice, issueInvoice, markInvoicePaid } from '@berlina/domain/billing/invoice-endpoints';
import { creditForm, type Invoice } from '@berlina/domain/billing/invoices';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { DateSheet } from '@/components/common/date-sheet';
import { Row } from '@/components/common/layout';
import { askFirst, showToast } from '@/components/common/overlays';
import { Text } from '@/components/common/text';
import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { mainAction, sideAction } from '../parts/button-looks';

export function useAskToIssue(): (totalCents: number) => Promise<boolean> {
  const t = useTranslate();
  const { money } = useFormats();
  return (totalCents) =>
    askFirst({
      title: t('invoicing.issueQuestion', { total: money(totalCents) }),
      message: t('invoicing.issueEffect'),
      confirmLabel: t('invoicing.issueInvoice'),
    });
}

export function hasNextStep({ kind, status }: Invoice): boolean {
  return kind === 'invoice' && (status === 'draft' || status === 'issued');
}

function usePayment({ id }: Invoice): (paidOn: string | null) => Promise<unknown> {
  const payment = useWrite(markInvoicePaid);
  return (paidOn) => payment.mutateAsync({ params: { id }, body: { paidOn } });
}

export function InvoiceNextStep({ invoice }: { invoice: Invoice }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const askToIssue = useAskToIssue();
  const issuing = useWrite(issueInvoice);
  const setPaidOn = usePayment(invoice);
  const { id, version, totalCents } = invoice;

  async function issue(): Promise<void> {
    if (await askToIssue(totalCents)) await issuing.mutateAsync({ body: { id, version } });
  }
  async function markPaid(): Promise<void> {
    await setPaidOn(today);
    showToast({
      message: t('invoices.markedPaid'),
      action: { label: t('common.undo'), onPress: () => setPaidOn(null) },
    });
  }
  return invoice.status === 'draft' ? (
    <Button {...mainAction} label={t('invoicing.issue')} onPress={issue} />
  ) : (
    <Button {...mainAction} icon="check" label={t('invoices.markPaid')} onPress={markPaid} />
  );
}

function CreditSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const credit = useWrite(creditInvoice);
  const editor = useEditor({
    schema: creditForm,
    values: { reason: '' },
    save: (body) => credit.mutateAsync({ params: invoice, body }),
    onSaved: onClose,
  });
  const total = useFormats().money(invoice.totalCents, invoice.currency);
  return (
    <FormSheet
      title={t('invoices.credit.title')}
      submitLabel={t('invoices.credit.issue')}
      editor={editor}
      onClose={onClose}
    >
      <Text colour="secondary">{t('invoices.credit.effect', { total })}</Text>
      <TextField editor={editor} name="reason" label={t('invoices.credit.reason')} />
    </FormSheet>
  );
}

/** Ways to put an issued invoice right. */
export function Corrections({ invoice }: { invoice: Invoice }): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const setPaidOn = usePayment(invoice);
  const [sheet, setSheet] = useState<'credit' | 'paidOn' | null>(null);
  const close = (): void => setSheet(null);
  const redate = (day: string): unknown =>
    setPaidOn(day).catch((error: unknown) => showToast({ message: explain(error), isFailure: true }));

  return (
    <Row wrap gap="sm">
      {invoice.status === 'paid' && !invoice.paidWith && (
        <>
          <Button {...sideAction} label={t('invoices.changePaidOn')} onPress={() => setSheet('paidOn')} />
          <Button {...sideAction} label={t('invoices.markUnpaid')} onPress={() => setPaidOn(null)} />
        </>
      )}
      <Button
        {...sideAction}
        look="danger"
        icon="undo"
        label={t('invoices.credit.title')}
        onPress={() => setSheet('credit')}
      />
      {sheet === 'credit' && <CreditSheet invoice={invoice} onClose={close} />}
      {sheet === 'paidOn' && (
        <DateSheet title={t('invoices.paidOn')} value={invoice.paidOn} onPick={redate} onClose={close} />
      )}
    </Row>
  );
}
