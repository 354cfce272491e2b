import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { connectMailbox } from '@berlina/domain/requests/endpoints';
import {
  IMAP_TLS_PORT,
  type Mailbox,
  mailboxForm,
  refusesPasswords,
  usualImapHost,
} from '@berlina/domain/requests/sources';

import { useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { FormSheet } from '@/components/forms/form-frames';
import { WholeNumberField } from '@/components/forms/number-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

export function MailboxSheet({ mailbox, onClose }: { mailbox: Mailbox | null; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const connect = useWrite(connectMailbox);
  const editor = useEditor({
    schema: mailboxForm,
    values: { username: '', host: '', port: IMAP_TLS_PORT, ...mailbox, password: '' },
    save: (body) => connect.mutateAsync({ body }),
    onSaved: onClose,
  });
  const { form } = editor;
  const [username, host] = useWatch({ control: form.control, name: ['username', 'host'] });

  // The server follows the address until the owner types one.
  useEffect(() => {
    if (username !== mailbox?.username && !form.getFieldState('host').isTouched)
      form.setValue('host', usualImapHost(username));
  }, [form, mailbox?.username, username]);

  return (
    <FormSheet
      title={t('requestSources.mailbox.connect')}
      submitLabel={t('requestSources.mailbox.submit')}
      editor={editor}
      onClose={onClose}
    >
      <TextField
        editor={editor}
        name="username"
        kind="email"
        autoComplete="off"
        label={t('requestSources.mailbox.username')}
      />
      {refusesPasswords(host) && <Banner tone="warning" message={t('requestSources.mailbox.noPasswords')} />}
      <TextField
        editor={editor}
        name="password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        label={t('requestSources.mailbox.password')}
        hint={t('requestSources.mailbox.passwordHint')}
      />
      <TextField editor={editor} name="host" kind="email" inputMode="url" label={t('requestSources.mailbox.host')} />
      <WholeNumberField editor={editor} name="port" label={t('requestSources.mailbox.port')} />
    </FormSheet>
  );
}
