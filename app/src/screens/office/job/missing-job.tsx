import type { ReactElement } from 'react';

import type { Query } from '@/api/hooks';
import { PendingScreen } from '@/components/common/pending-screen';
import { useTranslate } from '@/hooks/use-translate';

/** Stands in for a job that is loading or can't be had. */
export function MissingJob({ query }: { query: Query<unknown> }): ReactElement {
  return <PendingScreen title={useTranslate()('editor.job')} query={query} />;
}
