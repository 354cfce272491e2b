import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { signIn } from '@berlina/domain/accounts/endpoints';
import { type Credentials, credentials } from '@berlina/domain/accounts/schemas';
import { Problem } from '@berlina/domain/core/problem';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { PasswordField } from '@/components/forms/password-field';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { usePreference, useServices } from '@/hooks/use-services';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { AccessRemoved } from './access-removed';
import { AuthFrame } from './auth-frame';
import { AuthSubmit } from './auth-submit';
import { ForgotPasswordSheet } from './forgot-password-sheet';

export function SignInScreen(): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const [language] = usePreference('language');
  const { api, session, config, device } = useServices();
  const { lost } = useStore(session);
  const [hasReadNotice, setReadNotice] = useState(false);
  const [isRecovering, setRecovering] = useState(false);
  const editor = useEditor({
    schema: credentials,
    values: { email: lost?.membership.member.email ?? '', password: '' },
    save: async (body) => session.begin(await api.call(signIn, { body })),
    showsProblem: true,
  });

  if (lost?.reason === 'access_removed' && !hasReadNotice) {
    return <AccessRemoved membership={lost.membership} onSignIn={() => setReadNotice(true)} />;
  }

  const signInAs = (login: Credentials): void => {
    editor.form.reset(login);
    void editor.submit();
  };
  const footer = (
    <>
      <Button
        look="quiet"
        icon="open-in-new"
        label={t('auth.register')}
        onPress={() => device.otherApps.open(`${config.serverUrl}/register?lang=${language}`)}
      />
      {config.SignInFooter && <config.SignInFooter signIn={signInAs} />}
    </>
  );

  return (
    <>
      <AuthFrame title={t('auth.welcome')} footer={footer}>
        {lost?.reason === 'signed_out' && !editor.problem && (
          <Banner tone="info" icon="clock-outline" message={explain(new Problem(lost.reason))} />
        )}
        <TextField editor={editor} name="email" kind="email" autoComplete="username" label={t('auth.email')} />
        <PasswordField editor={editor} name="password" label={t('auth.password')} />
        <AuthSubmit editor={editor} label={t('auth.signIn')} />
        <Button look="plain" label={t('auth.forgot.open')} onPress={() => setRecovering(true)} />
      </AuthFrame>
      {isRecovering && (
        <ForgotPasswordSheet typedEmail={editor.form.getValues('email')} onClose={() => setRecovering(false)} />
      )}
    </>
  );
}
