import type { ReactElement } from 'react';

import { clients } from '@berlina/domain/registries/endpoints';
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
  const { fromName, fromEmail: email, parsed, language } = request;
  const name = fromName ?? parsed.name ?? email;
  if (!name) return null;

  const add = async (): Promise<void> =>
    onAdded((await create.mutateAsync({ body: { name, email, phone: parsed.phone, language } })).id);
  return (
    <Button writes look="tinted" icon="account-plus-outline" label={t('quotes.addSender', { name })} onPress={add} />
  );
}
