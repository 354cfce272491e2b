import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { BookingRequest, Tray } from '@berlina/domain/requests/schemas';

import { useRequest, useRequests, useRequestSummary } from '@/api/requests';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { SearchBox } from '@/components/common/search-box';
import { SplitView } from '@/components/common/split-view';
import { NotificationsOff } from '@/components/shell/notifications-off';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { RequestCard } from './card/request-card';
import { RequestPane, type Shown } from './detail/request-pane';
import { RequestDesk } from './request-desk';
import { Troubles } from './troubles';

/** It is no longer in the list's reply, so it follows its job by itself. */
function JustConfirmedCard({ request, isOpen }: { request: BookingRequest; isOpen: boolean }): ReactElement {
  return <RequestCard request={useRequest(request.id).data ?? request} isOpen={isOpen} />;
}

function inTheirPlaces(pending: BookingRequest[], justConfirmed: BookingRequest[]): BookingRequest[] {
  const orderOf = ({ receivedAt, id }: BookingRequest): string => receivedAt + id;
  const byId = new Map([...pending, ...justConfirmed].map((request) => [request.id, request]));
  return [...byId.values()].sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
}

function EmptyTray({ tray }: { tray: Tray }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const canConnect = useSignedIn().member.role === 'owner' && tray === 'pending';
  const connect = { label: t('requestSources.title'), onPress: () => navigation.navigate('RequestSources') };
  return (
    <EmptyState icon="inbox-outline" message={t(`requests.empty.${tray}`)} action={canConnect ? connect : undefined} />
  );
}

interface Props {
  tray: Tray;
  tabs: ReactElement;
  chosenId: string | null;
  onOpen: (requestId: string) => void;
  onUnsavedChanges: (hasAny: boolean) => void;
}

export function RequestTray({ tray, tabs, chosenId, onOpen, onUnsavedChanges }: Props): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  const summary = useRequestSummary();
  const [q, setQ] = useState('');
  const query = useRequests(tray, q);

  // A confirmed card stays where it was until the office moves on: Assign is then under the thumb, and a second tap
  // can't confirm the card below.
  const [justConfirmed, setJustConfirmed] = useState<BookingRequest[]>([]);
  if (!useIsFocused() && justConfirmed.length > 0) setJustConfirmed([]);
  const requests = query.data && tray === 'pending' ? inTheirPlaces(query.data, justConfirmed) : query.data;

  // Kept, so that a new arrival doesn't replace the request that is being corrected.
  const [firstId, setFirstId] = useState<string>();
  if (!firstId && requests?.[0]) setFirstId(requests[0].id);
  const shownId = chosenId ?? firstId;
  const shown: Shown | null = isWide && shownId ? { id: shownId, isChosen: chosenId !== null } : null;

  const renderCard = (request: BookingRequest): ReactElement => {
    const ThisCard = tray === 'pending' && request.status === 'confirmed' ? JustConfirmedCard : RequestCard;
    return <ThisCard request={request} isOpen={request.id === shown?.id} />;
  };
  const hasTroubles = summary && (summary.mailboxProblem !== null || summary.undelivered.length > 0);
  const list = (
    <>
      {tabs}
      {tray !== 'pending' && <SearchBox label={t('requests.search')} value={q} onChange={setQ} />}
      <CardList
        query={{ ...query, data: requests }}
        renderItem={renderCard}
        header={hasTroubles ? <Troubles summary={summary} /> : undefined}
        footer={tray === 'pending' ? <NotificationsOff /> : undefined}
        empty={q ? <EmptyState icon="magnify" message={t('common.noMatches')} /> : <EmptyTray tray={tray} />}
      />
    </>
  );

  return (
    <RequestDesk onOpen={onOpen} onConfirmed={(request) => setJustConfirmed((others) => [...others, request])}>
      <SplitView list={list} detail={shown && <RequestPane {...shown} onUnsavedChanges={onUnsavedChanges} />} />
    </RequestDesk>
  );
}
