import { type ReactElement, useState } from 'react';

import { disconnectMailbox, testMailbox } from '@berlina/domain/requests/endpoints';
import type { Mailbox } from '@berlina/domain/requests/sources';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Row } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { askFirst, showToast } from '@/components/common/overlays';
import { Text } from '@/components/common/text';
import { useTimeWords } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';

import { MailboxProblem } from './mailbox-problem';
import { MailboxSheet } from './mailbox-sheet';

function Connection({ mailbox, onEdit }: { mailbox: Mailbox; onEdit: () => void }): ReactElement {
  const t = useTranslate();
  const { ago } = useTimeWords();
  const test = useWrite(testMailbox);
  const disconnect = useWrite(disconnectMailbox);

  async function testConnection(): Promise<void> {
    const checked = await test.mutateAsync({});
    if (!checked.mailbox?.problem) showToast({ message: t('requestSources.mailbox.works') });
  }

  async function askToDisconnect(): Promise<void> {
    const isSure = await askFirst({
      title: t('requestSources.mailbox.disconnectTitle'),
      message: t('requestSources.mailbox.disconnectMessage'),
      confirmLabel: t('requestSources.mailbox.disconnect'),
      destructive: true,
    });
    if (isSure) await disconnect.mutateAsync({});
  }

  return (
    <>
      <Row gap="sm" wrap>
        {mailbox.problem ? (
          <Chip tone="danger" icon="alert-circle-outline" label={t('requestSources.mailbox.failing')} />
        ) : (
          <Chip tone="success" icon="check" label={t('requestSources.mailbox.working')} />
        )}
        <Text variant="small" colour="secondary">
          {t('requestSources.mailbox.checked', { when: ago(mailbox.checkedAt) })}
        </Text>
      </Row>
      <MailboxProblem code={mailbox.problem} />
      <Button writes look="tinted" icon="sync" label={t('requestSources.mailbox.test')} onPress={testConnection} />
      <Row gap="sm" wrap>
        <Button writes grow label={t('common.edit')} onPress={onEdit} />
        <Button writes grow label={t('requestSources.mailbox.disconnect')} onPress={askToDisconnect} />
      </Row>
    </>
  );
}

export function MailboxCard({ mailbox }: { mailbox: Mailbox | null }): ReactElement {
  const t = useTranslate();
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  return (
    <Card>
      <ListRow icon="email-outline" title={t('requestSources.mailbox.title')} detail={mailbox?.username} />
      {mailbox ? (
        <Connection mailbox={mailbox} onEdit={edit} />
      ) : (
        <>
          <Text colour="secondary">{t('requestSources.mailbox.pitch')}</Text>
          <Button writes look="gold" label={t('requestSources.mailbox.connect')} onPress={edit} />
        </>
      )}
      {isEditing && <MailboxSheet mailbox={mailbox} onClose={() => setEditing(false)} />}
    </Card>
  );
}
