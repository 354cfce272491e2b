import type { PropsWithChildren, ReactElement } from 'react';

import { Card, HeroCard } from '@/components/common/card';
import { Facts } from '@/components/common/facts';
import type { IconName } from '@/components/common/icon';
import { Row, Rule, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { useFormats } from '@/hooks/use-signed-in';

export interface ListedProps<Item> {
  item: Item;
  chosen?: boolean;
  onPress: () => void;
}

interface CardProps extends PropsWithChildren<ListedProps<{ clientName: string; currency: string }>> {
  icon: IconName;
  detail: string;
  cents: number;
}

/** A quote or invoice in a list. Its children, a status and a remark, make the second line. */
export function DocumentCard({ item, chosen, onPress, icon, detail, cents, children }: CardProps): ReactElement {
  return (
    <Card onPress={onPress} outline={chosen ? 'goldFill' : undefined}>
      <ListRow icon={icon} title={item.clientName} detail={detail} value={useFormats().money(cents, item.currency)} />
      <Row wrap gap="sm">
        {children}
      </Row>
    </Card>
  );
}

const WIDEST_LARGE_AMOUNT = '9.999,00 €'.length;

export function Amount({ cents, currency }: { cents: number; currency?: string }): ReactElement {
  const amount = useFormats().money(cents, currency);
  return (
    <Text
      variant={amount.length > WIDEST_LARGE_AMOUNT ? 'title' : 'display'}
      figures
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {amount}
    </Text>
  );
}

interface HeroProps extends PropsWithChildren {
  title: string;
  chip: ReactElement;
  document: { clientName: string; currency: string; totalCents: number };
}

/** The top of a quote or invoice. Its children are `Fact`s. */
export function DocumentHero({ title, chip, document, children }: HeroProps): ReactElement {
  return (
    <HeroCard>
      <Stack gap="xs">
        <Row spread wrap gap="xs">
          <Text variant="small" colour="gold">
            {title}
          </Text>
          {chip}
        </Row>
        <Amount cents={document.totalCents} currency={document.currency} />
        <Text variant="heading">{document.clientName}</Text>
      </Stack>
      <Rule />
      <Facts>{children}</Facts>
    </HeroCard>
  );
}
