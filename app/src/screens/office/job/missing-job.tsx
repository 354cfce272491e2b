import type { ReactElement } from 'react';

import type { Query } from '@/api/hooks';
import { Loaded } from '@/components/common/loaded';
import { Screen } from '@/components/common/screen';
import { useTranslate } from '@/hooks/use-translate';

/** Stands in for a job that is loading or can't be had. */
export function MissingJob({ query }: { query: Query<unknown> }): ReactElement {
  return (
    <Screen title={useTranslate()('editor.job')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
