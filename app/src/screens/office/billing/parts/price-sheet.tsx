import type { ReactElement } from 'react';
import { z } from 'zod';

import { settleJob } from '@berlina/domain/billing/takings';
import { cents } from '@berlina/domain/core/fields';

import { useWrite } from '@/api/hooks';
import { FormSheet } from '@/components/forms/form-frames';
import { AmountField } from '@/components/forms/number-fields';
import { useEditor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

const priceForm = z.object({ priceCents: cents });

interface Props {
  job: { id: string; reference: string; receivedCents?: number | null };
  label: string;
  onPriced?: () => void;
  onClose: () => void;
}

/** Prices a closed job without leaving billing. */
export function PriceSheet({ job, label, onPriced, onClose }: Props): ReactElement {
  const t = useTranslate();
  const settle = useWrite(settleJob);
  const editor = useEditor({
    schema: priceForm,
    values: { priceCents: job.receivedCents ?? undefined },
    save: (body) => settle.mutateAsync({ params: job, body }).then(onPriced),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('job.title', { reference: job.reference })} editor={editor} onClose={onClose}>
      <AmountField large autoFocus editor={editor} name="priceCents" label={label} />
    </FormSheet>
  );
}
