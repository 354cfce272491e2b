import type { ReactElement } from 'react';

import type { TeamMember } from '@berlina/domain/accounts/team';
import { formatPhone } from '@berlina/domain/core/phone';

import { Chip } from '@/components/common/chip';
import { Detail, Details } from '@/components/common/facts';
import { Initials } from '@/components/common/icon-circle';
import { ListRow } from '@/components/common/list-row';
import { useTimeWords } from '@/hooks/use-clock';
import { useTranslate } from '@/hooks/use-translate';

const standings = {
  waiting: { tone: 'info', icon: 'email-outline' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
  undelivered: { tone: 'danger', icon: 'email-alert-outline' },
  disabled: { tone: 'neutral', icon: 'account-off-outline' },
} as const;

export function MemberSummary({ member }: { member: TeamMember }): ReactElement {
  const t = useTranslate();
  const { ago } = useTimeWords();
  const { name, role, phone, status, invite, lastSeenAt } = member;
  const standing = status === 'disabled' ? status : invite;
  const lastContact = lastSeenAt ? t('team.lastContact', { when: ago(lastSeenAt) }) : t('team.noContact');

  return (
    <>
      <ListRow leading={<Initials name={name} />} title={name} detail={t(`team.roles.${role}`)} />
      <Details>
        {standing && <Chip {...standings[standing]} label={t(`team.standings.${standing}`)} />}
        <Detail icon="phone-outline" text={phone && formatPhone(phone)} />
        {status !== 'invited' && <Detail icon="clock-outline" text={lastContact} />}
      </Details>
    </>
  );
}
