import { type ReactElement, useState } from 'react';

import type { TeamMember } from '@berlina/domain/accounts/team';
import { fold } from '@berlina/domain/core/fold';

import { useMembers } from '@/api/team';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { SearchBox } from '@/components/common/search-box';
import { Sheet } from '@/components/common/sheet';
import { SplitView } from '@/components/common/split-view';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { MemberActions } from './member-actions';
import { InviteSheet } from './member-forms';
import { MemberSummary } from './member-summary';

const STATUS_ORDER = ['invited', 'active', 'disabled'] as const;

function arrange(members: TeamMember[], search: string): TeamMember[] {
  const matches = members.filter(({ name, email }) => fold(`${name} ${email}`).includes(fold(search.trim())));
  return STATUS_ORDER.flatMap((status) => matches.filter((member) => member.status === status));
}

export function TeamScreen(): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  const { data: members, error, refetch } = useMembers();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isInviting, setInviting] = useState(false);

  const listed = members && arrange(members, search);
  const chosen = members?.find(({ id }) => id === chosenId) ?? (isWide ? listed?.[0] : undefined);
  const invite = { label: t('team.invite.open'), writes: true, onPress: () => setInviting(true) };

  const list = (
    <>
      <SearchBox label={t('team.search')} value={search} onChange={setSearch} />
      <CardList
        query={{ data: listed, error, refetch }}
        renderItem={(member) => (
          <Card outline={isWide && member === chosen ? 'goldFill' : undefined} onPress={() => setChosenId(member.id)}>
            <MemberSummary member={member} />
          </Card>
        )}
        empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
        footer={
          members?.length === 1 && !search ? (
            <EmptyState
              icon="account-plus-outline"
              message={t('team.alone')}
              action={{ ...invite, label: t('team.invite.first') }}
            />
          ) : undefined
        }
      />
    </>
  );
  const detail = chosen && <MemberActions key={chosen.id} member={chosen} />;

  return (
    <Screen title={t('settings.links.Team.title')} add={invite} fixed fullWidth>
      <SplitView list={list} detail={detail && <Card>{detail}</Card>} />
      {!isWide && detail && (
        <Sheet title={t('team.member')} onClose={() => setChosenId(null)}>
          {detail}
        </Sheet>
      )}
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
