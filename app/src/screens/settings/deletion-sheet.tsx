import type { ReactElement } from 'react';

import { deleteCompany } from '@berlina/domain/accounts/company';
import { deleteAccount } from '@berlina/domain/accounts/endpoints';
import { passwordProof } from '@berlina/domain/accounts/schemas';
import { MINUTE_MS } from '@berlina/domain/core/time';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { PasswordField } from '@/components/forms/password-field';
import { useEditor } from '@/components/forms/use-editor';
import { ConnectionBanner } from '@/components/shell/connection-banner';
import { useServices } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useUnsentCount } from '@/hooks/use-unsent';
import { forgetAccount } from '@/runtime/sign-out';

const endpoints = { account: deleteAccount, company: deleteCompany };

/** Years of jobs take a while to delete. */
const DELETION_MS = 5 * MINUTE_MS;

export function DeletionSheet({ of, onClose }: { of: keyof typeof endpoints; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const services = useServices();
  const { company, storage } = useSignedIn();
  const count = useUnsentCount();
  const editor = useEditor({
    schema: passwordProof,
    values: { password: '' },
    save: async (body) => {
      await services.api.call(endpoints[of], { body }, { timeout: DELETION_MS });
      await forgetAccount(services, storage);
      showToast({ message: t(`settings.delete.${of}.done`) });
    },
  });

  const confirm = (
    <Button
      tall
      grow
      writes
      look="danger"
      label={t('settings.delete.confirm')}
      busy={editor.isSaving}
      onPress={editor.submit}
    />
  );
  return (
    <Sheet title={t(`settings.delete.${of}.title`)} onClose={onClose} footer={confirm}>
      <ConnectionBanner />
      <Text colour="secondary">{t(`settings.delete.${of}.warning`, { company: company.name })}</Text>
      {count > 0 && <Banner tone="danger" message={t('settings.delete.unsent', { count })} />}
      {/* The keyboard's Done key must not be what deletes. */}
      <PasswordField
        editor={editor}
        name="password"
        label={t('settings.currentPassword')}
        onSubmitEditing={undefined}
      />
    </Sheet>
  );
}
