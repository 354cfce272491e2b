import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useQuotes } from '@/api/billing';
import type { Action } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { SearchBox } from '@/components/common/search-box';
import { useTranslate } from '@/hooks/use-translate';

import { DocumentList } from '../parts/document-list';
import { QuoteCard } from './quote-card';
import { QuoteDetail } from './quote-detail';

export function QuotesTab({ tabs, add }: { tabs: ReactElement; add: Action }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const empty = q ? (
    <EmptyState icon="magnify" message={t('common.noMatches')} />
  ) : (
    <EmptyState icon="file-edit-outline" message={t('quotes.empty')} action={{ ...add, label: t('quotes.first') }} />
  );

  return (
    <DocumentList
      query={useQuotes({ query: { q } })}
      asked={q}
      Card={QuoteCard}
      Detail={QuoteDetail}
      onOpen={(quoteId) => navigation.navigate('Quote', { quoteId })}
      empty={empty}
    >
      {tabs}
      <SearchBox label={t('billing.search')} value={q} onChange={setQ} />
    </DocumentList>
  );
}
