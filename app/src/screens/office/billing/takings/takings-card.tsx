import { type ReactElement, useState } from 'react';

import type { TakingsDay } from '@berlina/domain/billing/takings';

import { BarChart } from '@/components/common/bar-chart';
import { Button } from '@/components/common/button';
import { HeroCard } from '@/components/common/card';
import { DateSheet } from '@/components/common/date-sheet';
import { Row, Rule, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { Amount } from '../parts/document-cards';

interface Props {
  takings: TakingsDay;
  onChoose: (date: string) => void;
}

export function TakingsCard({ takings, onChoose }: Props): ReactElement {
  const t = useTranslate();
  const { money, day } = useFormats();
  const [isChoosing, setChoosing] = useState(false);
  const bars = takings.week.map(({ date, currency, totalCents }) => ({
    key: date,
    value: totalCents,
    label: String(Number(date.slice(8))),
    description: `${day(date, 'full')}: ${money(totalCents, currency)}`,
  }));
  const figure = (label: string, cents: number): ReactElement => (
    <Stack gap="none" accessible role="group" aria-label={`${label} ${money(cents, takings.currency)}`}>
      <Text variant="caption" colour="secondary">
        {label}
      </Text>
      <Text variant="strong" figures>
        {money(cents, takings.currency)}
      </Text>
    </Stack>
  );

  return (
    <HeroCard>
      <Row top gap="none">
        <Stack grow gap="none">
          <Text variant="small" colour="gold">
            {day(takings.date, 'full')}
          </Text>
          <Amount cents={takings.totalCents} currency={takings.currency} />
        </Stack>
        <Button round icon="calendar-blank-outline" label={t('takings.chooseDay')} onPress={() => setChoosing(true)} />
      </Row>
      <BarChart bars={bars} selectedKey={takings.date} onSelect={onChoose} />
      <Rule />
      <Row spread wrap>
        {figure(t('job.paymentMethod.cash'), takings.cashCents)}
        {figure(t('job.paymentMethod.card'), takings.cardCents)}
        {figure(t('takings.vatIncluded'), takings.vatCents)}
      </Row>
      {isChoosing && (
        <DateSheet
          title={t('takings.chooseDay')}
          value={takings.date}
          onPick={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </HeroCard>
  );
}
