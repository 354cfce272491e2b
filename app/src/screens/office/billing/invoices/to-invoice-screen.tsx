import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type ClientToInvoice, listClientsToInvoice } from '@berlina/domain/billing/to-invoice';

import { usePagedReply } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { Chip } from '@/components/common/chip';
import { EmptyState } from '@/components/common/empty-state';
import { Initials } from '@/components/common/icon-circle';
import { Row, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { SearchBox } from '@/components/common/search-box';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

export function ClientToInvoiceCard({ client }: { client: ClientToInvoice }): ReactElement {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const { id: clientId, name, jobCount, unpricedCount, netCents } = client;
  return (
    <Card onPress={() => navigate('InvoiceEditor', { clientId })}>
      <ListRow
        leading={<Initials name={name} />}
        title={name}
        detail={`${t('job.count', { count: jobCount })}, ${t('invoicing.beforeVat')}`}
        value={useFormats().money(netCents)}
      />
      {unpricedCount > 0 && (
        <Row>
          <Chip tone="warning" icon="alert-circle-outline" label={t('invoicing.unpriced', { count: unpricedCount })} />
        </Row>
      )}
    </Card>
  );
}

export function ToInvoiceScreen(): ReactElement {
  const t = useTranslate();
  const [q, setQ] = useState('');
  return (
    <Screen fixed title={t('invoicing.toInvoice')}>
      <Stack grow>
        <SearchBox label={t('invoicing.searchClients')} value={q} onChange={setQ} />
        <CardList
          query={usePagedReply(listClientsToInvoice, { query: { q } })}
          renderItem={(client) => <ClientToInvoiceCard client={client} />}
          empty={
            <EmptyState icon={q ? 'magnify' : 'check-all'} message={t(q ? 'common.noMatches' : 'invoicing.allDone')} />
          }
        />
      </Stack>
    </Screen>
  );
}
