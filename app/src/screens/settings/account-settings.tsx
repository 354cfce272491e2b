import type { ReactElement } from 'react';

import { changePassword } from '@berlina/domain/accounts/endpoints';
import { passwordChange } from '@berlina/domain/accounts/schemas';

import { Button } from '@/components/common/button';
import { askFirst, showToast } from '@/components/common/overlays';
import { Text } from '@/components/common/text';
import { FormSheet } from '@/components/forms/form-frames';
import { PasswordField } from '@/components/forms/password-field';
import { useEditor } from '@/components/forms/use-editor';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import { useUnsentCount } from '@/hooks/use-unsent';
import { leaveSession } from '@/runtime/sign-out';

import { version } from '../../../package.json';
import { DeletionSheet } from './deletion-sheet';
import { SettingsGroup } from './settings-group';
import { SheetRow } from './sheet-row';

function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { api } = useServices();
  const editor = useEditor({
    schema: passwordChange,
    values: { password: '', newPassword: '' },
    save: (body) => api.call(changePassword, { body }),
    onSaved: () => {
      onClose();
      showToast({ message: t('settings.passwordChanged') });
    },
  });

  return (
    <FormSheet title={t('settings.changePassword')} editor={editor} onClose={onClose}>
      <PasswordField editor={editor} name="password" label={t('settings.currentPassword')} />
      <PasswordField editor={editor} name="newPassword" isNew label={t('auth.newPassword')} />
    </FormSheet>
  );
}

function SignOutButton(): ReactElement {
  const t = useTranslate();
  const services = useServices();
  const count = useUnsentCount();

  const signOut = async (): Promise<void> => {
    const agreed = await askFirst({
      title: t('settings.signOut.question'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      destructive: count > 0,
      confirmLabel: t('settings.signOut.action'),
    });
    if (agreed) await leaveSession(services);
  };
  return <Button tall look="surface" icon="logout" label={t('settings.signOut.action')} onPress={signOut} />;
}

export function AccountSettings(): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SettingsGroup title={t('settings.groups.account')}>
        <SheetRow
          writes
          icon="lock-outline"
          label={t('settings.changePassword')}
          renderSheet={(close) => <PasswordSheet onClose={close} />}
        />
        <SheetRow
          writes
          icon="account-remove-outline"
          tone="danger"
          label={t('settings.delete.account.title')}
          renderSheet={(close) => <DeletionSheet of="account" onClose={close} />}
        />
      </SettingsGroup>
      <SignOutButton />
      <Text variant="caption" colour="secondary" centred>
        {t('settings.version', { version })}
      </Text>
    </>
  );
}
