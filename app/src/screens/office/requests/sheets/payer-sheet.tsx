import { type ReactElement, useState } from 'react';

import { senderOf } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { Icon } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { Sheet } from '@/components/common/sheet';
import { EntryPicker } from '@/components/registries/entry-picker';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  request: BookingRequest;
  /** Null is a new client. */
  onPick: (clientId: string | null) => void;
  onClose: () => void;
}

export function PayerSheet({ request, onPick, onClose }: Props): ReactElement {
  const t = useTranslate();
  const [isSearching, setSearching] = useState(false);
  const search = (
    <EntryPicker registry="clients" title={t('requests.billTo')} onPick={({ id }) => onPick(id)} onClose={onClose} />
  );
  if (!request.clientName) return search;

  const pickNewClient = (): void => {
    onClose();
    onPick(null);
  };
  return (
    <Sheet title={t('requests.billTo')} onClose={onClose}>
      <ListRow icon="account-outline" title={request.clientName} onPress={onClose}>
        <Icon name="check" colour="gold" />
      </ListRow>
      <ListRow
        icon="account-plus-outline"
        title={t('requests.newClient')}
        detail={senderOf(request)}
        onPress={pickNewClient}
      />
      <ListRow icon="magnify" title={t('requests.otherClient')} onPress={() => setSearching(true)} />
      {isSearching && search}
    </Sheet>
  );
}
