import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { listInvoices } from '@berlina/domain/billing/invoice-endpoints';
import { listQuotes } from '@berlina/domain/billing/quotes';
import { getClientBalances } from '@berlina/domain/billing/to-invoice';

import { usePagedReply, useReply } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Fact, Facts } from '@/components/common/facts';
import { SectionTitle } from '@/components/common/section-title';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { GrowingList } from '../registries/growing-list';
import { InvoiceCard } from './invoices/invoice-card';
import { formatAmounts } from './parts/format-amounts';
import { QuoteCard } from './quotes/quote-card';

/** A client's money, invoices and quotes, for their detail screen. */
export function ClientBilling({ clientId }: { clientId: string }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const navigation = useNavigation();
  const { data: balances } = useReply(getClientBalances, { params: { id: clientId } });
  const open = (screen: string, params: object) => () => navigation.dispatch(StackActions.push(screen, params));
  const plus = { round: true, writes: true, look: 'surface', icon: 'plus' } as const;

  return (
    <>
      {balances && (
        <Card>
          <Facts>
            <Fact
              large
              fullWidth
              label={t('billing.yearRevenue')}
              value={formatAmounts(balances.yearRevenue, formats)}
            />
            <Fact label={t('invoicing.toInvoice')} value={formats.money(balances.toInvoice.cents)} />
            <Fact label={t('invoices.filter.unpaid')} value={formatAmounts(balances.unpaid.amounts, formats)} />
          </Facts>
        </Card>
      )}
      <SectionTitle title={t('invoices.title')}>
        <Button {...plus} label={t('invoices.new')} onPress={open('InvoiceEditor', { clientId })} />
      </SectionTitle>
      <GrowingList query={usePagedReply(listInvoices, { query: { clientId } })} empty={t('invoices.none')}>
        {(invoices) =>
          invoices.map((invoice) => (
            <InvoiceCard key={invoice.id} item={invoice} onPress={open('Invoice', { invoiceId: invoice.id })} />
          ))
        }
      </GrowingList>
      <SectionTitle title={t('quotes.title')}>
        <Button {...plus} label={t('quotes.new')} onPress={open('NewQuote', { clientId })} />
      </SectionTitle>
      <GrowingList query={usePagedReply(listQuotes, { query: { clientId } })} empty={t('quotes.none')}>
        {(quotes) =>
          quotes.map((quote) => (
            <QuoteCard key={quote.id} item={quote} onPress={open('Quote', { quoteId: quote.id })} />
          ))
        }
      </GrowingList>
    </>
  );
}
