import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { convertPrice } from '@berlina/domain/billing/money';
import { dayOf } from '@berlina/domain/core/time';
import { paymentMethod } from '@berlina/domain/registries/schemas';

import { useLastPrice } from '@/api/jobs';
import { useEntry } from '@/api/registries';
import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { Segmented } from '@/components/common/segmented';
import { FieldFrame } from '@/components/forms/field-frame';
import { AmountField } from '@/components/forms/number-fields';
import { ToggleField, usePickerField } from '@/components/forms/picker-fields';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import type { JobDraft } from './draft';
import { priceBasisOf, PriceFacts } from './job-facts';
import type { JobFieldsProps } from './use-job-editor';

function LastPriceOffer({ editor, job, method }: JobFieldsProps & { method: string }): ReactElement | null {
  const t = useTranslate();
  const formats = useFormats();
  const [clientId, pickupAddress, dropoffAddress, priceCents] = useWatch({
    control: editor.form.control,
    name: ['clientId', 'pickupAddress', 'dropoffAddress', 'priceCents'],
  });
  const isAgreed = job?.priceCents && job.pickupAddress === pickupAddress && job.dropoffAddress === dropoffAddress;
  const last = useLastPrice({ clientId, pickupAddress, dropoffAddress: isAgreed ? '' : (dropoffAddress ?? '') });
  if (!last) return null;
  const offeredCents = convertPrice(last, method);
  if (offeredCents === priceCents) return null;
  const messageKey = offeredCents === last.priceCents ? 'unconverted' : priceBasisOf(last.paymentMethod);

  return (
    <Banner
      tone="gold"
      icon="history"
      title={t('editor.price.use', { amount: formats.money(offeredCents) })}
      message={t(`editor.price.last.${messageKey}`, {
        amount: formats.money(last.priceCents),
        client: last.clientName,
        day: formats.day(dayOf(last.pickupAt)),
      })}
      onPress={() => editor.fill({ priceCents: offeredCents })}
    />
  );
}

export function PriceFields({ editor, job }: JobFieldsProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { data: client } = useEntry('clients', useWatch({ control: editor.form.control, name: 'clientId' }));
  const { value, choose, box } = usePickerField<JobDraft, JobDraft['paymentMethod']>({
    editor,
    name: 'paymentMethod',
    label: t('job.payment'),
  });
  // Until one is chosen none is sent, and the server settles on the same.
  const method = value ?? client?.paymentMethod ?? 'invoice';
  const methods = paymentMethod.options.map((each) => ({ value: each, label: t(`job.paymentMethod.${each}`) }));

  if (job?.invoiceId) {
    const { invoiceId } = job;
    return (
      <Card>
        <PriceFacts job={job} />
        <Banner
          icon="lock-outline"
          message={t('editor.price.invoiced')}
          onPress={() => navigation.navigate('Invoice', { invoiceId })}
        />
      </Card>
    );
  }

  return (
    <Card>
      <FieldFrame {...box}>
        <Segmented answer label={box.label} options={methods} value={method} onChange={choose} />
      </FieldFrame>
      <AmountField editor={editor} name="priceCents" label={t(`editor.price.${priceBasisOf(method)}`)} />
      <LastPriceOffer editor={editor} job={job} method={method} />
      <ToggleField editor={editor} name="paid" label={t('editor.field.paid')} />
    </Card>
  );
}
