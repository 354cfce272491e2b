import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Problem } from '@berlina/domain/core/problem';

import { atHand } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Row } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { askFirst, showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { describeAction } from '@/components/driving/describe-action';
import { useDriverState, useMyJob } from '@/hooks/use-my-jobs';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';
import { idOf, isUnsent, needsSending, type OutboxEntry } from '@/offline/outbox';

import { SavedOfflineNote } from './job-parts/saved-offline-note';

function Refusal({ entry }: { entry: OutboxEntry }): ReactElement {
  const t = useTranslate();
  const explain = useExplain();
  const navigation = useNavigation();
  const { driver } = useSignedIn();
  const { kind, jobId } = entry.action;
  const status = useMyJob(jobId)?.status;
  const form =
    (kind === 'start' && status === 'assigned' && 'StartJob') ||
    (kind === 'close' && status === 'started' && 'CloseJob');

  async function discard(): Promise<void> {
    const question = {
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirmLabel: t('unsent.discardChange'),
      destructive: true,
    };
    if (await askFirst(question)) await driver.discard(entry);
  }

  return (
    <>
      <Banner tone="danger" message={explain(new Problem(entry.refusal ?? 'invalid'))} />
      <Row gap="sm">
        <Button grow label={t('unsent.discard')} onPress={discard} />
        {form ? (
          <Button grow look="tinted" label={t('unsent.fix')} onPress={() => navigation.navigate(form, { jobId })} />
        ) : (
          <Button grow look="tinted" label={t('common.retry')} onPress={() => driver.retry(entry)} />
        )}
      </Row>
    </>
  );
}

function EntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const t = useTranslate();
  const { formats } = useSignedIn();
  const isRefused = Boolean(entry.refusal);
  const what = describeAction(entry.action, t, formats);

  return (
    <Card>
      <ListRow
        icon={isRefused ? 'alert-circle-outline' : isUnsent(entry) ? 'cloud-upload-outline' : 'image-outline'}
        tone={isRefused ? 'danger' : 'neutral'}
        title={isUnsent(entry) ? what : `${t('expenses.receipt')}: ${what}`}
        detail={`${t('job.title', { reference: entry.jobReference })}, ${formats.dayAndTime(entry.action.at, 'short')}`}
      />
      {isRefused && <Refusal entry={entry} />}
    </Card>
  );
}

export function UnsentScreen(): ReactElement {
  const t = useTranslate();
  const { driver } = useSignedIn();
  const entries = useDriverState('entries').filter(needsSending);

  async function sendNow(): Promise<void> {
    await driver.syncNow();
    if (driver.store.getState().entries.some(needsSending))
      showToast({ message: t('unsent.notAllSent'), isFailure: true });
  }

  return (
    <Screen
      fixed
      title={t('unsent.title')}
      banner={<SavedOfflineNote />}
      footer={entries.length > 0 && <Button tall grow look="gold" label={t('unsent.sendNow')} onPress={sendNow} />}
    >
      <CardList
        query={atHand(entries.map((entry) => ({ id: idOf(entry), entry })))}
        renderItem={({ entry }) => <EntryCard entry={entry} />}
        empty={<EmptyState icon="cloud-check-outline" message={t('unsent.empty')} />}
      />
    </Screen>
  );
}
