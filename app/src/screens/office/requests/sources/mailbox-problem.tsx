import type { ReactElement } from 'react';

import { isProblemCode, Problem } from '@berlina/domain/core/problem';

import { Banner } from '@/components/common/banner';
import { useExplain, useTranslate } from '@/hooks/use-translate';

export function MailboxProblem({ code, onPress }: { code: string | null; onPress?: () => void }): ReactElement | null {
  const t = useTranslate();
  const explain = useExplain();
  if (!code) return null;
  const message = explain(isProblemCode(code) && new Problem(code));
  return (
    <Banner
      tone="danger"
      icon="email-alert-outline"
      title={t('requests.mailboxFailing')}
      message={message}
      onPress={onPress}
    />
  );
}
