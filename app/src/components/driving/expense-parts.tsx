import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { dayIn } from '@berlina/domain/core/time';
import { expenseType } from '@berlina/domain/jobs/schemas';

import { askFirst } from '@/components/common/overlays';
import { SegmentedField } from '@/components/forms/picker-fields';
import type { FieldProps } from '@/components/forms/use-field';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { Translate } from '@/locales/translator';

export function ExpenseTypeField<Typed extends FieldValues>(field: Omit<FieldProps<Typed>, 'label'>): ReactElement {
  const t = useTranslate();
  const options = expenseType.options.map((value) => ({ value, label: t(`job.expenseType.${value}`) }));
  return <SegmentedField {...field} label={t('expenses.type')} options={options} />;
}

/** The line that says when an expense was, and on which job. */
export function useExpenseOrigin({ createdAt, jobReference }: { createdAt: string; jobReference: string }): string {
  const { formats, company } = useSignedIn();
  return `${formats.day(dayIn(company.timeZone, createdAt), 'short')}, ${jobReference}\n`;
}

export function askToRemoveExpense(t: Translate): Promise<boolean> {
  return askFirst({ title: t('expenses.removeTitle'), confirmLabel: t('expenses.remove'), destructive: true });
}
