import type { ReactElement } from 'react';

import { clients } from '@berlina/domain/registries/endpoints';
import { senderOf, travelsThemselves } from '@berlina/domain/requests/rules';
import type { BookingRequest } from '@berlina/domain/requests/schemas';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  request: BookingRequest;
  onAdded: (clientId: string) => void;
}

/** Makes a client of someone who has asked for a price for the first time. */
export function SenderAsClient({ request, onAdded }: Props): ReactElement | null {
  const t = useTranslate();
  const create = useWrite(clients.create);
  const { fromEmail: email, parsed, language } = request;
  const name = senderOf(request);
  if (!name) return null;

  // A guest's phone belongs to the passenger, not to the client who books for them.
  const phone = travelsThemselves(request) ? parsed.phone : null;
  const add = async (): Promise<void> =>
    onAdded((await create.mutateAsync({ body: { name, email, phone, language } })).id);
  return (
    <Button writes look="tinted" icon="account-plus-outline" label={t('quotes.addSender', { name })} onPress={add} />
  );
}
