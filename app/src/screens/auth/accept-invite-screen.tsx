import { type ReactElement, use } from 'react';
import { Platform } from 'react-native';

import { acceptInvite, type Invitation } from '@berlina/domain/accounts/invites';
import { isProblem } from '@berlina/domain/core/problem';

import { useInvitation } from '@/api/team';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Initials } from '@/components/common/icon-circle';
import { ListRow } from '@/components/common/list-row';
import { Loaded } from '@/components/common/loaded';
import { PasswordField } from '@/components/forms/password-field';
import { useEditor } from '@/components/forms/use-editor';
import { useGoBack } from '@/hooks/use-go-back';
import { useDevice, useServices } from '@/hooks/use-services';
import { SignedInContext } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';
import type { ScreenProps } from '@/navigation/routes';
import { leaveSession } from '@/runtime/sign-out';

import { AuthFrame } from './auth-frame';
import { AuthSubmit } from './auth-submit';

const DEAD_ENDS = ['invite_used', 'invite_expired', 'invite_unknown'] as const;

function JoinForm({ token, invitation }: { token: string; invitation: Invitation }): ReactElement {
  const t = useTranslate();
  const services = useServices();
  const signedIn = use(SignedInContext);
  const editor = useEditor({
    schema: acceptInvite.schema.body,
    values: { token, password: '' },
    save: async (body) => {
      const joined = await services.api.call(acceptInvite, { body });
      if (signedIn) await leaveSession(services);
      await services.session.begin(joined);
    },
    showsProblem: true,
  });

  return (
    <>
      <ListRow leading={<Initials name={invitation.name} />} title={invitation.name} detail={invitation.email} />
      {signedIn && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          message={t('auth.invite.switches', { company: signedIn.company.name })}
        />
      )}
      <PasswordField editor={editor} name="password" isNew label={t('auth.password')} />
      <AuthSubmit editor={editor} label={t('auth.invite.accept')} />
    </>
  );
}

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { token } = route.params;
  const t = useTranslate();
  const explain = useExplain();
  const { otherApps } = useDevice();
  const query = useInvitation(token);
  const isPhoneBrowser = !useWide() && Platform.OS === 'web';
  const leave = { label: t(use(SignedInContext) ? 'common.back' : 'auth.toSignIn'), onPress: useGoBack() };

  const deadEnd = DEAD_ENDS.find((code) => isProblem(query.error, code));
  if (deadEnd) {
    return (
      <AuthFrame title={t(`auth.invite.${deadEnd}`)} lead={explain(query.error)}>
        <Button tall look="gold" {...leave} />
      </AuthFrame>
    );
  }

  const footer = (
    <>
      {isPhoneBrowser && (
        <Button
          look="surface"
          icon="cellphone"
          label={t('auth.invite.openApp')}
          onPress={() => otherApps.open(`berlina://invite/${encodeURIComponent(token)}`)}
        />
      )}
      <Button look="quiet" {...leave} />
    </>
  );
  return (
    <AuthFrame
      title={query.data ? t('auth.invite.join', { company: query.data.companyName }) : t('auth.invite.title')}
      lead={query.data && t(`auth.invite.as.${query.data.role}`)}
      footer={footer}
    >
      <Loaded query={query}>{(invitation) => <JoinForm key={token} token={token} invitation={invitation} />}</Loaded>
    </AuthFrame>
  );
}
