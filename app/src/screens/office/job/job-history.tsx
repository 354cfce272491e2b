import { type ReactElement, useState } from 'react';

import type { Tone } from '@berlina/domain/core/palette';
import type { HistoryEntry, HistoryKind } from '@berlina/domain/jobs/history';

import type { Query } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import type { IconName } from '@/components/common/icon';
import { IconCircle } from '@/components/common/icon-circle';
import { Row, Ruled, Stack } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { statusLooks } from '@/components/jobs/status-chip';
import { useOnline } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { ChangeList } from './change-list';

const SHOWN_AT_FIRST = 6;

const looks: Record<HistoryKind, { icon: IconName; tone?: Tone }> = {
  created: { icon: 'plus' },
  edited: { icon: 'pencil-outline' },
  cancelled: statusLooks.cancelled,
  started: statusLooks.started,
  arrived: { icon: 'map-marker-check-outline', tone: 'success' },
  boarded: { icon: 'seat-passenger', tone: 'success' },
  closed: statusLooks.closed,
  corrected: { icon: 'counter' },
  reopened: { icon: 'restore', tone: 'info' },
  expenseAdded: { icon: 'receipt-text-plus-outline' },
  expenseChanged: { icon: 'receipt-text-edit-outline' },
  expenseRemoved: { icon: 'receipt-text-remove-outline' },
  reportHeld: { icon: 'alert-circle-outline', tone: 'warning' },
  reportAccepted: { icon: 'check-all', tone: 'success' },
  reportDiscarded: { icon: 'trash-can-outline', tone: 'neutral' },
  confirmationSent: { icon: 'email-check-outline', tone: 'info' },
  supplierNotMailed: { icon: 'email-alert-outline', tone: 'warning' },
};

function HistoryRow({ entry: { kind, memberName, at, changes } }: { entry: HistoryEntry }): ReactElement {
  const t = useTranslate();
  return (
    <Row top>
      <IconCircle {...looks[kind]} />
      <Stack gap="none" grow>
        <Text variant="strong">{t(`jobHistory.kind.${kind}`, { name: memberName })}</Text>
        <Text variant="small" colour="secondary">
          {useFormats().dayAndTime(at)}
        </Text>
        <ChangeList changes={changes.filter(({ field, to }) => field !== 'status' || to !== kind)} />
      </Stack>
    </Row>
  );
}

export function JobHistory({ query }: { query: Query<HistoryEntry[]> }): ReactElement | null {
  const t = useTranslate();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (!useOnline() && !query.data) return null;

  return (
    <>
      <SectionTitle title={t('jobHistory.title')} />
      <Loaded query={query}>
        {(entries) => (
          <Card>
            <Ruled>
              {entries.slice(0, shown).map((entry) => (
                <HistoryRow key={entry.id} entry={entry} />
              ))}
            </Ruled>
            {entries.length > shown && <Button label={t('jobHistory.earlier')} onPress={() => setShown(Infinity)} />}
          </Card>
        )}
      </Loaded>
    </>
  );
}
