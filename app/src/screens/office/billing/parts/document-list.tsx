import { type ComponentType, type PropsWithChildren, type ReactElement, useState } from 'react';

import type { PagedQuery } from '@/api/hooks';
import { CardList } from '@/components/common/card-list';
import { SplitView } from '@/components/common/split-view';
import { useWide } from '@/hooks/use-wide';

import type { ListedProps } from './document-cards';

export interface DetailProps {
  id: string;
  onGone: () => void;
  /** It stands beside the list, with no footer to hold its next step. */
  beside?: boolean;
}

interface Props<Item> extends PropsWithChildren {
  query: PagedQuery<Item>;
  /** Names the search and the filter. When they change, their newest result shows beside the list. */
  asked: string;
  Card: ComponentType<ListedProps<Item>>;
  Detail: ComponentType<DetailProps>;
  /** On a phone, where the detail is a screen of its own. */
  onOpen: (id: string) => void;
  header?: ReactElement;
  empty: ReactElement;
}

/** Quotes or invoices under its children. A wide screen shows one beside the list: at first, the newest. */
export function DocumentList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { Card, Detail, onOpen, asked, children, ...list } = props;
  const isWide = useWide();
  const [chosenId, setChosenId] = useState<string>();
  const [goneId, setGoneId] = useState<string>();
  const [answered, setAnswered] = useState(asked);
  if (answered !== asked && !list.query.isOfEarlierSearch) {
    setAnswered(asked);
    setChosenId(goneId);
  }
  const newest = list.query.data?.find(({ id }) => id !== goneId);
  if (newest && chosenId === goneId) setChosenId(newest.id);

  const renderItem = (item: Item): ReactElement => (
    <Card
      item={item}
      chosen={isWide && item.id === chosenId}
      onPress={() => (isWide ? setChosenId : onOpen)(item.id)}
    />
  );
  const isShowing = chosenId !== undefined && chosenId !== goneId;
  return (
    <SplitView
      list={
        <>
          {children}
          <CardList {...list} renderItem={renderItem} />
        </>
      }
      detail={isShowing && <Detail beside key={chosenId} id={chosenId} onGone={() => setGoneId(chosenId)} />}
    />
  );
}
