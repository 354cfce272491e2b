import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { exemptionCode, exemptionNames, needsExemptionCode } from '@berlina/domain/billing/italian-tax';

import { ChoiceField } from '@/components/forms/picker-fields';
import type { FieldProps } from '@/components/forms/use-field';
import { usePreference } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

type Props<Typed extends FieldValues> = Omit<FieldProps<Typed>, 'label'> & { rate: number | undefined };

/** Appears when the rate is 0%. */
export function ExemptionField<Typed extends FieldValues>({ rate, ...field }: Props<Typed>): ReactElement | null {
  const t = useTranslate();
  const [language] = usePreference('language');
  if (!needsExemptionCode(useSignedIn().company, rate)) return null;

  const choices = exemptionCode.options.map((value) => ({
    value,
    label: `${value} ${exemptionNames[language][value]}`,
  }));
  return <ChoiceField {...field} label={t('billing.exemption')} choices={choices} />;
}
