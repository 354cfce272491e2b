import type { ReactElement } from 'react';

import { signIn } from '@berlina/domain/accounts/endpoints';
import { type Credentials, credentials } from '@berlina/domain/accounts/schemas';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { SubmitButton } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useServices } from '@/hooks/use-services';
import { useExplain, useTranslate } from '@/hooks/use-translate';

import { AuthFrame } from './auth-frame';

export function SignInScreen(): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const { api, session, config } = useServices();
  const editor = useEditor({
    schema: credentials,
    values: { email: '', password: '' },
    save: async (body) => session.begin(await api.call(signIn, { body })),
    showsProblem: true,
  });

  const signInAs = (login: Credentials): void => {
    editor.form.reset(login);
    void editor.submit();
  };

  return (
    <AuthFrame>
      <Card>
        <TextField editor={editor} name="email" kind="email" autoComplete="username" label={t('auth.email')} />
        <TextField
          editor={editor}
          name="password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          label={t('auth.password')}
        />
        {editor.problem && <Banner tone="danger" message={explain(editor.problem)} />}
        <SubmitButton editor={editor} submitLabel={t('auth.signIn')} worksOffline />
      </Card>
      {config.SignInFooter && <config.SignInFooter signIn={signInAs} />}
    </AuthFrame>
  );
}
