import type { ReactElement } from 'react';

import { type FieldName, fieldsOf } from '@berlina/domain/registries/fields';
import type { EntryValues, RegistryName } from '@berlina/domain/registries/schemas';

import { Card } from '@/components/common/card';
import { Fact, Facts } from '@/components/common/facts';
import { useEntryWords } from '@/components/registries/use-entry-words';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

const SHOWN_ELSEWHERE: FieldName[] = [
  'name',
  'plate',
  'kind',
  'model',
  'seats',
  'clientId',
  'postcode',
  'town',
  'province',
];
const IN_THE_HERO: FieldName[] = ['phone', 'email'];

interface Props {
  registry: RegistryName;
  entry: EntryValues;
  /** With no hero card above it, as in a sheet. */
  alone?: boolean;
}

export function EntryFacts({ registry, entry, alone }: Props): ReactElement | null {
  const t = useTranslate();
  const { valueOf } = useEntryWords();
  const halfWidthLength = useWide() && !alone ? 36 : 15;
  const facts = fieldsOf[registry]
    .filter((field) => !SHOWN_ELSEWHERE.includes(field) && (alone || !IN_THE_HERO.includes(field)))
    .filter((field) => field !== 'category' || registry === 'vehicles')
    .map((field) => ({ field, value: valueOf(entry, field === 'street' ? 'billingAddress' : field) }))
    .filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Card outline={alone ? 'divider' : undefined}>
      <Facts>
        {facts.map(({ field, value }) => (
          <Fact key={field} label={t(`entryField.${field}`)} value={value} fullWidth={value.length > halfWidthLength} />
        ))}
      </Facts>
    </Card>
  );
}
