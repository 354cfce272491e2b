import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RequestSummary } from '@berlina/domain/requests/schemas';

import { Banner } from '@/components/common/banner';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { useDesk } from './request-desk';
import { MailboxProblem } from './sources/mailbox-problem';

/** Mail that isn't coming in, and replies that didn't go out. */
export function Troubles({ summary: { mailboxProblem, undelivered } }: { summary: RequestSummary }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const desk = useDesk();
  const isOwner = useSignedIn().member.role === 'owner';
  const [latest] = undelivered;

  return (
    <>
      <MailboxProblem
        code={mailboxProblem}
        onPress={isOwner ? () => navigation.navigate('RequestSources') : undefined}
      />
      {latest && (
        <Banner
          tone="danger"
          icon="email-alert-outline"
          message={t('requests.reply.failed', { email: latest.fromEmail ?? '' })}
          onPress={() => desk.open(latest.id)}
        />
      )}
    </>
  );
}
