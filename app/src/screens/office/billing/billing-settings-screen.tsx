import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { taxRegime, usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import {
  type BillingSettings,
  billingSettingsForm,
  getBillingSettings,
  invoiceNumber,
  updateBillingSettings,
} from '@berlina/domain/billing/settings';

import { useReply, useWrite } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { showToast } from '@/components/common/overlays';
import { PendingScreen } from '@/components/common/pending-screen';
import { Screen } from '@/components/common/screen';
import { SectionTitle } from '@/components/common/section-title';
import { FieldRow } from '@/components/forms/field-groups';
import { FormScreen } from '@/components/forms/form-frames';
import { DecimalField, WholeNumberField } from '@/components/forms/number-fields';
import { ChoiceField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useToday } from '@/hooks/use-clock';
import { useGoBack } from '@/hooks/use-go-back';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { ExemptionField } from './parts/exemption-field';

function SettingsForm({ settings }: { settings: BillingSettings }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const goBack = useGoBack();
  const { company } = useSignedIn();
  const update = useWrite(updateBillingSettings);
  const { hasIssued, nextInvoiceNumber } = settings;
  const editor = useEditor({
    schema: billingSettingsForm,
    values: { ...settings, nextInvoiceNumber: hasIssued ? undefined : nextInvoiceNumber },
    save: (body) => update.mutateAsync({ body }),
    onSaved: () => {
      goBack();
      showToast({ message: t('billing.settings.saved') });
    },
  });
  const typed = useWatch({ control: editor.form.control });
  const sequence = typeof typed.nextInvoiceNumber === 'number' ? typed.nextInvoiceNumber : nextInvoiceNumber;
  const number = invoiceNumber(typed.invoicePrefix?.toUpperCase() ?? '', today, sequence);
  const regimes = taxRegime.options.map((value) => ({ value, label: t(`billing.settings.regimes.${value}`) }));

  return (
    <FormScreen title={t('billing.settings.title')} editor={editor}>
      <Card>
        <DecimalField
          editor={editor}
          name="defaultVatBasisPoints"
          unit="%"
          label={t('billing.settings.defaultRate')}
          hint={t('billing.settings.defaultRateHint')}
        />
        <ExemptionField editor={editor} name="exemptionCode" rate={typed.defaultVatBasisPoints} />
        <TextField
          editor={editor}
          name="invoicePrefix"
          kind="code"
          label={t('billing.settings.prefix')}
          hint={t('billing.settings.nextWillBe', { number })}
        />
        {!hasIssued && (
          <WholeNumberField
            editor={editor}
            name="nextInvoiceNumber"
            label={t('billing.settings.nextNumber')}
            hint={t('billing.settings.nextNumberHint')}
          />
        )}
        <TextField editor={editor} name="iban" kind="code" label="IBAN" />
      </Card>
      <SectionTitle title={t('billing.settings.seller')} />
      <Card>
        <TextField editor={editor} name="street" kind="name" label={t('billing.settings.street')} />
        <TextField editor={editor} name="town" kind="name" label={t('billing.settings.town')} />
        <FieldRow>
          <TextField editor={editor} name="postcode" kind="code" label={t('billing.settings.postcode')} />
          <TextField editor={editor} name="province" kind="code" label={t('billing.settings.province')} />
        </FieldRow>
        {usesFatturaPa(company) && (
          <>
            <TextField editor={editor} name="taxCode" kind="code" label={t('billing.settings.taxCode')} />
            <ChoiceField editor={editor} name="taxRegime" label={t('billing.settings.regime')} choices={regimes} />
          </>
        )}
      </Card>
    </FormScreen>
  );
}

export function BillingSettingsScreen(): ReactElement {
  const t = useTranslate();
  const { member } = useSignedIn();
  const query = useReply(getBillingSettings, {});
  const title = t('billing.settings.title');
  if (member.role !== 'owner') {
    return (
      <Screen title={title}>
        <EmptyState icon="lock-outline" message={t('billing.settings.ownerOnly')} />
      </Screen>
    );
  }
  return query.data ? <SettingsForm settings={query.data} /> : <PendingScreen title={title} query={query} />;
}
