import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type InvoiceFilter, invoiceFilter } from '@berlina/domain/billing/invoices';
import { type Balances, getBalances } from '@berlina/domain/billing/to-invoice';

import { useInvoices } from '@/api/billing';
import { useReply } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { HeroCard } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { Fact, Facts } from '@/components/common/facts';
import { Icon } from '@/components/common/icon';
import { Row, Rule, Stack } from '@/components/common/layout';
import { SearchBox } from '@/components/common/search-box';
import { SectionTitle } from '@/components/common/section-title';
import { Segmented } from '@/components/common/segmented';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { Amount } from '../parts/document-cards';
import { DocumentList } from '../parts/document-list';
import { formatAmounts } from '../parts/format-amounts';
import { InvoiceCard } from './invoice-card';
import { InvoiceDetail } from './invoice-detail';

function BalancesCard({ balances: { toInvoice, unpaid, overdue } }: { balances: Balances }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { navigate } = useNavigation();
  return (
    <HeroCard>
      <Touchable onPress={() => navigate('ToInvoice')}>
        <Row>
          <Stack grow gap="xs">
            <Text variant="small" colour="gold">
              {`${t('invoicing.toInvoice')} · ${t('job.count', toInvoice)}`}
            </Text>
            <Amount cents={toInvoice.cents} />
          </Stack>
          <Icon name="chevron-right" size={24} colour="secondary" />
        </Row>
      </Touchable>
      <Rule />
      <Facts>
        <Fact label={t('invoices.filter.unpaid')} value={formatAmounts(unpaid.amounts, formats)} />
        <Fact label={t('invoices.filter.overdue')} value={formatAmounts(overdue.amounts, formats)} />
      </Facts>
      <Button
        look="tinted"
        icon="calendar-check-outline"
        label={t('monthEnd.title')}
        onPress={() => navigate('MonthEnd')}
      />
    </HeroCard>
  );
}

export function InvoicesTab({ tabs }: { tabs: ReactElement }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const [q, setQ] = useState('');
  const [show, setShow] = useState<InvoiceFilter>('all');
  const { data: balances } = useReply(getBalances, {});
  const tally = show === 'unpaid' || show === 'overdue' ? balances?.[show] : undefined;
  const filters = invoiceFilter.options.map((value) => ({ value, label: t(`invoices.filter.${value}`) }));

  const header = (
    <Stack>
      {balances && !q && <BalancesCard balances={balances} />}
      <SearchBox label={t('billing.search')} value={q} onChange={setQ} />
      <Segmented label={t('invoices.title')} options={filters} value={show} onChange={setShow} />
      {tally && tally.count > 0 && !q && (
        <SectionTitle quiet title={t('invoices.count', { count: tally.count })}>
          <Text variant="strong" figures>
            {formatAmounts(tally.amounts, formats)}
          </Text>
        </SectionTitle>
      )}
    </Stack>
  );
  return (
    <DocumentList
      query={useInvoices({ query: { q, show } })}
      asked={`${show} ${q}`}
      Card={InvoiceCard}
      Detail={InvoiceDetail}
      onOpen={(invoiceId) => navigate('Invoice', { invoiceId })}
      header={header}
      empty={<EmptyState icon="file-document-outline" message={t(q ? 'common.noMatches' : `invoices.empty.${show}`)} />}
    >
      {tabs}
    </DocumentList>
  );
}
