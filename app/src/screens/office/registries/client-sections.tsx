import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Passenger } from '@berlina/domain/registries/schemas';

import { useEntries, useRememberEntry } from '@/api/registries';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Ruled } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { EntryRow, registryIcons } from '@/components/registries/entry-row';
import { useTranslate } from '@/hooks/use-translate';

import { ClientBilling } from '../billing/client-billing';
import { GrowingList } from './growing-list';

function ClientPassengers({ clientId }: { clientId: string }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const remember = useRememberEntry('passengers');
  const open = (passenger: Passenger): void => {
    remember(passenger);
    navigation.dispatch(StackActions.push('Entry', { registry: 'passengers', id: passenger.id }));
  };

  return (
    <>
      <SectionTitle title={t('registryNames.passengers')}>
        <Button
          round
          writes
          look="surface"
          icon="plus"
          label={t('registries.passengers.add')}
          onPress={() => navigation.navigate('NewEntry', { registry: 'passengers', clientId })}
        />
      </SectionTitle>
      <GrowingList query={useEntries('passengers', { clientId })} empty={t('entry.noPassengers')}>
        {(passengers) => (
          <Card>
            <Ruled>
              {passengers.map((passenger) => {
                const { clientName, ...shown } = passenger;
                return <EntryRow key={passenger.id} entry={shown} onPress={() => open(passenger)} />;
              })}
            </Ruled>
          </Card>
        )}
      </GrowingList>
    </>
  );
}

/** What only a client's detail shows. */
export function ClientSections({ clientId }: { clientId: string }): ReactElement {
  return (
    <>
      <ClientPassengers clientId={clientId} />
      <ClientBilling clientId={clientId} />
    </>
  );
}

export function PassengersClient({
  passenger: { clientId, clientName },
}: {
  passenger: Passenger;
}): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  if (!clientName) return null;
  return (
    <Card>
      <ListRow
        icon={registryIcons.clients}
        title={clientName}
        detail={t('registries.clients.one')}
        onPress={() => navigation.dispatch(StackActions.push('Entry', { registry: 'clients', id: clientId }))}
      />
    </Card>
  );
}
