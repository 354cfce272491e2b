import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { type CloseAnswers, paymentAnswer } from '@berlina/domain/driving/close-form';

import { Card } from '@/components/common/card';
import { ChoiceSheet } from '@/components/common/choice-sheet';
import { AmountField } from '@/components/forms/number-fields';
import { SegmentedField } from '@/components/forms/picker-fields';
import type { Editor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

import { useDoneKey } from '../use-done-key';

const icons = { cash: 'cash', card: 'credit-card-outline', unpaid: 'cash-off' } as const;

interface Props {
  editor: Editor<CloseAnswers>;
  /** Close was pressed without an answer, so a sheet asks for one and then closes the job. */
  isAsking: boolean;
  onAsked: () => void;
}

export function PaymentCard({ editor, isAsking, onAsked }: Props): ReactElement {
  const t = useTranslate();
  const doneKey = useDoneKey();
  const { form } = editor;
  const payment = useWatch({ control: form.control, name: 'payment' });
  const choices = paymentAnswer.options.map((value) => ({
    value,
    icon: icons[value],
    label: t(`closing.answer.${value}`),
  }));

  // A mistyped amount must not block the form once its field is hidden.
  useEffect(() => {
    if (payment === 'unpaid') form.setValue('receivedCents', null);
  }, [form, payment]);

  return (
    <Card>
      <SegmentedField editor={editor} name="payment" label={t('closing.wasPaid')} options={choices} />
      {(payment === 'cash' || payment === 'card') && (
        <AmountField {...doneKey} editor={editor} name="receivedCents" label={t('closing.received')} />
      )}
      {isAsking && (
        <ChoiceSheet
          title={t('closing.wasPaid')}
          choices={choices}
          onClose={onAsked}
          onChoose={(answer) => {
            form.setValue('payment', answer);
            void editor.submit();
          }}
        />
      )}
    </Card>
  );
}
