import { type ReactElement, type ReactNode, useState } from 'react';

import type { PagedQuery } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Loaded } from '@/components/common/loaded';
import { Text } from '@/components/common/text';
import { useTranslate } from '@/hooks/use-translate';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;

interface Props<Item> {
  query: PagedQuery<Item>;
  empty: string;
  children: (items: Item[]) => ReactNode;
}

/** A list inside a scrolling page: its first few items, and more on request. */
export function GrowingList<Item>({ query, empty, children }: Props<Item>): ReactElement {
  const t = useTranslate();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const fetched = query.data?.length ?? 0;

  const showMore = (): void => {
    setShown(shown + SHOWN_PER_TAP);
    if (fetched <= shown + 2 * SHOWN_PER_TAP) query.loadMore();
  };

  return (
    <>
      <Loaded query={query}>
        {(items) =>
          items.length > 0 ? (
            children(items.slice(0, shown))
          ) : (
            <Card>
              <Text colour="secondary">{empty}</Text>
            </Card>
          )
        }
      </Loaded>
      {fetched > shown && <Button look="plain" label={t('entry.showMore')} onPress={showMore} />}
    </>
  );
}
