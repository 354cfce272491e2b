import type { ReactElement } from 'react';

import type { Membership } from '@berlina/domain/accounts/schemas';
import { Problem } from '@berlina/domain/core/problem';

import { Button } from '@/components/common/button';
import { ShareUnsentActions } from '@/components/driving/share-unsent-actions';
import { useDevice } from '@/hooks/use-services';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { AuthFrame } from './auth-frame';

export function AccessRemoved({
  membership,
  onSignIn,
}: {
  membership: Membership;
  onSignIn: () => void;
}): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const { otherApps } = useDevice();
  const { name, phone } = membership.company;

  return (
    <AuthFrame title={explain(new Problem('access_removed'))} lead={t('auth.removed.lead', { company: name })}>
      <ShareUnsentActions membership={membership} />
      {phone ? (
        <Button icon="phone-outline" label={t('auth.removed.call')} onPress={() => otherApps.open(`tel:${phone}`)} />
      ) : null}
      <Button tall look="gold" label={t('auth.toSignIn')} onPress={onSignIn} />
    </AuthFrame>
  );
}
