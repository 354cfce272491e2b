import { type ReactElement, useState } from 'react';

import { useJobSearch } from '@/api/planning';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { SearchBox } from '@/components/common/search-box';
import { PlannedJobs } from '@/components/planning/planned-jobs';
import { useTranslate } from '@/hooks/use-translate';

const FEWEST_LETTERS = 2;

function Results({ q }: { q: string }): ReactElement {
  const t = useTranslate();
  const empty = <EmptyState icon="magnify" message={t('common.noMatches')} />;
  return <PlannedJobs dated topOn={q} query={useJobSearch(q)} empty={empty} />;
}

export function JobSearchScreen(): ReactElement {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const q = typed.trim();

  return (
    <Screen title={t('day.search')} fixed>
      <SearchBox autoFocus label={t('day.search')} value={typed} onChange={setTyped} />
      {q.length < FEWEST_LETTERS ? <EmptyState icon="magnify" message={t('day.searchHint')} /> : <Results q={q} />}
    </Screen>
  );
}
