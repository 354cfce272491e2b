import { useNavigation } from '@react-navigation/native';

import type { Entry, RegistryName } from '@berlina/domain/registries/schemas';

import type { Action } from '@/components/common/button';
import { useTranslate } from '@/hooks/use-translate';

const jobParams = { clients: 'clientId', passengers: 'passengerId', suppliers: 'supplierId', vehicles: 'vehicleId' };

/** A detail's two main actions. An archived entry takes no new jobs. */
export function useEntryActions(registry: RegistryName, entry: Entry | undefined): { edit?: Action; newJob?: Action } {
  const t = useTranslate();
  const navigation = useNavigation();
  if (!entry) return {};

  const edit: Action = {
    label: t('common.edit'),
    icon: 'pencil-outline',
    writes: true,
    onPress: () => navigation.navigate('EditEntry', { registry, id: entry.id }),
  };
  const ownClient = 'clientId' in entry && entry.clientId ? { clientId: entry.clientId } : {};
  const newJob: Action = {
    label: t('editor.newJob'),
    icon: 'plus',
    writes: true,
    onPress: () => navigation.navigate('NewJob', { ...ownClient, [jobParams[registry]]: entry.id }),
  };
  return entry.archived ? { edit } : { edit, newJob };
}
