import type { ReactElement } from 'react';

import type { Query } from '@/api/hooks';

import { Loaded } from './loaded';
import { Screen } from './screen';

/** Stands in for a screen until the data that it starts from is there. */
export function PendingScreen({ title, query }: { title: string; query: Query<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
