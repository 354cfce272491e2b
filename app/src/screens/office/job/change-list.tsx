import type { ReactElement } from 'react';

import { type FieldChange, type HistoryField, historyField } from '@berlina/domain/jobs/history';

import { Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { useTimeWords } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { TextKey } from '@/locales/translator';

/** Where the words for a field's fixed values are. */
const vocabularies: Partial<Record<HistoryField, string>> = {
  status: 'job.status',
  paymentMethod: 'job.paymentMethod',
  type: 'job.expenseType',
  paidBy: 'jobHistory.payer',
};

/** A line for each change, in a dispatcher's words: "Price: €140.00, was €130.00". */
export function ChangeList({ changes }: { changes: FieldChange[] }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { duration } = useTimeWords();

  function inWords(field: HistoryField, value: FieldChange['to']): string {
    if (value === null) return '';
    if (Array.isArray(value)) return value.join('; ');
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (typeof value === 'number') {
      if (field.endsWith('Cents')) return formats.money(value);
      if (field.endsWith('Km')) return formats.km(value);
      return field === 'durationMinutes' ? duration(value) : formats.number(value);
    }
    if (field.endsWith('At')) return formats.dayAndTime(value, 'short');
    return vocabularies[field] ? t(`${vocabularies[field]}.${value}` as TextKey) : value;
  }

  function renderChange({ field: name, from, to }: FieldChange): ReactElement | null {
    const { data: field } = historyField.safeParse(name);
    if (!field) return null;
    // "Paid: Yes" needs no "was No".
    const was = typeof from === 'boolean' ? '' : inWords(field, from);
    return (
      <Text key={field} variant="small" colour="secondary">
        {t(`editor.field.${field}`)}: <Text variant="smallStrong">{inWords(field, to) || t('jobHistory.removed')}</Text>
        {was && t('jobHistory.was', { was })}
      </Text>
    );
  }

  return <Stack gap="none">{changes.map(renderChange)}</Stack>;
}
