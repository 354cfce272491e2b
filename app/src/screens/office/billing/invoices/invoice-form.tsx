import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Line } from '@berlina/domain/billing/documents';
import { createDraft, issueInvoice, updateDraft } from '@berlina/domain/billing/invoice-endpoints';
import { type Invoice, type InvoiceForm, invoiceForm, issueOrder } from '@berlina/domain/billing/invoices';
import { type BillableJob, invoiceTotals } from '@berlina/domain/billing/to-invoice';
import type { Client } from '@berlina/domain/registries/schemas';

import { useBillingFiles } from '@/api/billing';
import { useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card, HeroCard } from '@/components/common/card';
import { Row, Rule } from '@/components/common/layout';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { FieldRow } from '@/components/forms/field-groups';
import { FormScreen } from '@/components/forms/form-frames';
import { DecimalField } from '@/components/forms/number-fields';
import { DateField, ToggleField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { NOT_SAVED, useEditor } from '@/components/forms/use-editor';
import { useField } from '@/components/forms/use-field';
import { useToday } from '@/hooks/use-clock';
import { useGoBack } from '@/hooks/use-go-back';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { ExemptionField } from '../parts/exemption-field';
import { TotalRows, typedRate } from '../parts/lines';
import { LinesField } from '../parts/lines-field';
import { useNewerVersion } from '../parts/use-newer-version';
import { useAskToIssue } from './invoice-steps';
import { JobTicks } from './job-ticks';

const typedInvoice = issueOrder.extend({ ...invoiceForm.shape, asDraft: z.boolean() });

interface Props {
  title: string;
  client: Client;
  jobs: BillableJob[];
  values: InvoiceForm;
  draftId: string | undefined;
  isAlreadyPaid: boolean;
}

function useSave({
  jobs,
  draftId: id,
}: Props): (typed: z.infer<typeof typedInvoice>) => Promise<Invoice | typeof NOT_SAVED> {
  const [create, update, issue] = [useWrite(createDraft), useWrite(updateDraft), useWrite(issueInvoice)];
  const askToIssue = useAskToIssue();

  return async ({ asDraft, ...typed }) => {
    // A job that a colleague has invoiced meanwhile is dropped. If all are gone, this is the repeat of a timed-out Issue.
    const ticked = jobs.filter((job) => typed.jobIds.includes(job.id));
    const isRepeat = ticked.length === 0;
    const body = { ...typed, id, jobIds: isRepeat ? typed.jobIds : ticked.map((job) => job.id) };

    if (asDraft) return id ? update.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body });
    const isAgreed = isRepeat || (await askToIssue(invoiceTotals(ticked, { vatBasisPoints: 0, ...typed }).totalCents));
    return isAgreed ? issue.mutateAsync({ body }) : NOT_SAVED;
  };
}

export function InvoiceFormScreen(props: Props): ReactElement {
  const { title, client, jobs, values, draftId, isAlreadyPaid } = props;
  const t = useTranslate();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const { documents } = useDevice();
  const files = useBillingFiles();
  const editor = useEditor({
    schema: typedInvoice,
    values: { ...values, issueDate: useToday(), send: false, asDraft: false },
    save: useSave(props),
    onSaved: ({ id }) => (draftId ? goBack() : navigation.dispatch(StackActions.replace('Invoice', { invoiceId: id }))),
  });
  const { control, getValues, setValue } = editor.form;
  useNewerVersion(editor.problem, values.version, (version) => setValue('version', version));

  const [jobIds, rebilledJobIds = [], lines, rate] = useWatch({
    control,
    name: ['jobIds', 'rebilledJobIds', 'extraLines', 'vatBasisPoints'],
  });
  const { field: ticks, error } = useField({ editor, name: 'jobIds' });
  const { field: rebills } = useField({ editor, name: 'rebilledJobIds' });
  const ticked = jobs.filter(({ id }) => jobIds.includes(id));
  const charges = { rebilledJobIds, extraLines: lines as Line[], vatBasisPoints: typedRate(rate) };

  const preview = async (): Promise<void> => documents.viewPdf(await files.preview({ ...getValues(), id: draftId }));
  async function saveDraft(): Promise<void> {
    setValue('asDraft', true);
    await editor.submit();
    setValue('asDraft', false);
  }
  const draftButton = !isAlreadyPaid && <Button tall writes label={t('invoicing.saveDraft')} onPress={saveDraft} />;

  return (
    <FormScreen title={title} editor={editor} submitLabel={t('invoicing.issue')} footer={draftButton}>
      <HeroCard>
        <Row>
          <Text variant="heading" grow>
            {client.name}
          </Text>
          <Button
            writes
            look="tinted"
            label={t('invoicing.preview')}
            disabled={ticked.length === 0}
            onPress={preview}
          />
        </Row>
        <Rule />
        <TotalRows totals={{ ...charges, ...invoiceTotals(ticked, charges) }} />
      </HeroCard>
      {isAlreadyPaid && <Banner tone="gold" icon="cash-check" message={t('invoicing.alreadyPaid')} />}
      {new Set(ticked.map((job) => job.vatBasisPoints)).size > 1 && (
        <Banner tone="warning" message={t('invoicing.mixedRates')} />
      )}
      {error !== undefined && <Banner tone="danger" message={error} />}
      <JobTicks
        jobs={jobs}
        ticked={{ ids: jobIds, set: ticks.onChange }}
        rebilled={{ ids: rebilledJobIds, set: rebills.onChange }}
      />
      {!isAlreadyPaid && (
        <>
          <SectionTitle title={t('invoicing.extras')} />
          <Card>
            <LinesField editor={editor} name="extraLines" />
          </Card>
        </>
      )}
      <Card>
        <FieldRow>
          <DateField editor={editor} name="issueDate" label={t('invoicing.issueDate')} />
          <DecimalField editor={editor} name="vatBasisPoints" unit="%" label={t('billing.vatRate')} />
        </FieldRow>
        <ExemptionField editor={editor} name="exemptionCode" rate={rate} />
        <TextField editor={editor} name="notes" kind="notes" label={t('billing.notes')} />
        {client.email !== null && (
          <ToggleField editor={editor} name="send" label={t('invoicing.send')} hint={client.email} />
        )}
      </Card>
    </FormScreen>
  );
}
