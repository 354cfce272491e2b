import type { PropsWithChildren, ReactElement } from 'react';

import type { Line } from '@berlina/domain/billing/documents';
import { amountOf, type Totals } from '@berlina/domain/billing/money';

import { Card } from '@/components/common/card';
import { Fact } from '@/components/common/facts';
import { Row, Ruled, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

type ShownLine = Line & { detail?: string | null };
type Taxed = Totals & { vatBasisPoints: number; currency?: string };

/** While a rate is being typed, the form may hold a blank or the reason why it can't be read. */
export function typedRate(value: unknown): number {
  return typeof value === 'number' ? Math.max(0, value) : 0;
}

type LineRowProps = PropsWithChildren<{ line: ShownLine; currency?: string; onPress?: () => void }>;

export function LineRow({ line, currency, ...row }: LineRowProps): ReactElement {
  const { money, number } = useFormats();
  const detail = line.qty === 1 ? line.detail : `${number(line.qty)} × ${money(line.unitPriceCents, currency)}`;
  return <ListRow title={line.description} detail={detail} value={money(amountOf(line), currency)} {...row} />;
}

export function TotalRows({ totals }: { totals: Taxed }): ReactElement {
  const t = useTranslate();
  const { money, number } = useFormats();
  const row = (label: string, cents: number, isTotal = false): ReactElement => (
    <Row spread accessible role="group" aria-label={`${label} ${money(cents, totals.currency)}`}>
      <Text variant={isTotal ? 'heading' : 'body'} colour={isTotal ? 'ink' : 'secondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'time' : 'body'} figures>
        {money(cents, totals.currency)}
      </Text>
    </Row>
  );
  return (
    <Stack gap="sm">
      {row(t('billing.net'), totals.netCents)}
      {row(t('billing.vatAt', { rate: number(totals.vatBasisPoints / 100) }), totals.vatCents)}
      {row(t('billing.total'), totals.totalCents, true)}
    </Stack>
  );
}

export function LinesCard({
  document,
}: {
  document: Taxed & { lines: ShownLine[]; notes: string | null };
}): ReactElement {
  const t = useTranslate();
  return (
    <Card>
      <Ruled>
        {document.lines.map((line, index) => (
          <LineRow key={index} line={line} currency={document.currency} />
        ))}
        <TotalRows totals={document} />
        {document.notes !== null && <Fact fullWidth label={t('billing.notes')} value={document.notes} />}
      </Ruled>
    </Card>
  );
}
