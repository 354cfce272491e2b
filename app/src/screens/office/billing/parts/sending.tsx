import { type ComponentProps, type ReactElement, useState } from 'react';
import { z } from 'zod';

import type { Mailing } from '@berlina/domain/billing/documents';
import { email } from '@berlina/domain/core/fields';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useTimeWords } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';

const recipient = z.object({ to: email });

const mailLooks = {
  queued: { tone: 'neutral', icon: 'email-fast-outline' },
  sent: { tone: 'success', icon: 'email-check-outline' },
  failed: { tone: 'danger', icon: 'email-alert-outline' },
} as const;

export function MailBanner({ mail }: { mail: Mailing | null }): ReactElement | null {
  const t = useTranslate();
  const { ago } = useTimeWords();
  if (!mail) return null;
  const message = t(`billing.mail.${mail.status}`, { to: mail.recipient, when: ago(mail.at) });
  return <Banner {...mailLooks[mail.status]} message={message} />;
}

interface MailProps {
  to: string | null;
  send: (body: { to: string }) => Promise<unknown>;
}

function MailSheet({ to, send, onClose }: MailProps & { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const editor = useEditor({ schema: recipient, values: { to: to ?? '' }, save: send, onSaved: onClose });
  return (
    <FormSheet title={t('billing.mail.title')} submitLabel={t('billing.mail.send')} editor={editor} onClose={onClose}>
      <TextField editor={editor} name="to" kind="email" label={t('billing.mail.to')} hint={t('billing.mail.hint')} />
    </FormSheet>
  );
}

export function MailButton({ to, send, ...button }: MailProps & Partial<ComponentProps<typeof Button>>): ReactElement {
  const t = useTranslate();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="email-outline" label={t('billing.mail.button')} {...button} onPress={() => setOpen(true)} />
      {isOpen && <MailSheet to={to} send={send} onClose={() => setOpen(false)} />}
    </>
  );
}
