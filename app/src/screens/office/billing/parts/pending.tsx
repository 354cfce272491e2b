import type { ReactElement } from 'react';

import type { Query } from '@/api/hooks';
import { Loaded } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';

/** Stands in for a form until its starting values are there. */
export function Pending({ title, query }: { title: string; query: Query<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
