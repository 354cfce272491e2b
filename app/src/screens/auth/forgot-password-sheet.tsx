import { type ReactElement, useState } from 'react';

import { requestResetCode, resetPassword } from '@berlina/domain/accounts/endpoints';
import { passwordReset } from '@berlina/domain/accounts/schemas';

import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { PasswordField } from '@/components/forms/password-field';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { AuthSubmit } from './auth-submit';

function AddressStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const t = useTranslate();
  const { api } = useServices();
  const editor = useEditor({
    schema: requestResetCode.schema.body,
    values: { email },
    save: (body) => api.call(requestResetCode, { body }).then(() => body.email),
    onSaved: onSent,
    showsProblem: true,
  });

  return (
    <>
      <Text colour="secondary">{t('auth.forgot.lead')}</Text>
      <TextField editor={editor} name="email" kind="email" autoComplete="username" label={t('auth.email')} />
      <AuthSubmit editor={editor} label={t('auth.forgot.send')} />
    </>
  );
}

function CodeStep({ email }: { email: string }): ReactElement {
  const t = useTranslate();
  const { api, session } = useServices();
  const editor = useEditor({
    schema: passwordReset,
    values: { email, code: '', password: '' },
    save: async (body) => session.begin(await api.call(resetPassword, { body })),
    showsProblem: true,
  });

  const sendAgain = async (): Promise<void> => {
    await api.call(requestResetCode, { body: { email } });
    showToast({ message: t('auth.forgot.sentAgain') });
  };

  return (
    <>
      <Text colour="secondary">{t('auth.forgot.sent', { email })}</Text>
      <TextField
        editor={editor}
        name="code"
        large
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t('auth.forgot.code')}
      />
      <PasswordField editor={editor} name="password" isNew label={t('auth.newPassword')} />
      <AuthSubmit editor={editor} label={t('auth.forgot.save')} />
      <Button look="plain" label={t('auth.forgot.sendAgain')} onPress={sendAgain} />
    </>
  );
}

export function ForgotPasswordSheet({
  typedEmail,
  onClose,
}: {
  typedEmail: string;
  onClose: () => void;
}): ReactElement {
  const t = useTranslate();
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Sheet title={t('auth.forgot.title')} onClose={onClose}>
      {sentTo ? <CodeStep email={sentTo} /> : <AddressStep email={typedEmail} onSent={setSentTo} />}
    </Sheet>
  );
}
