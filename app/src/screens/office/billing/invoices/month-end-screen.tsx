import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { issueInvoice } from '@berlina/domain/billing/invoice-endpoints';
import type { InvoiceSummary } from '@berlina/domain/billing/invoices';
import { sum } from '@berlina/domain/billing/money';
import { type ClientToInvoice, draftPeriod, getMonthEnd } from '@berlina/domain/billing/to-invoice';

import { atHand, useReply, useWrite } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card, HeroCard } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { Stack } from '@/components/common/layout';
import { Loaded } from '@/components/common/loaded';
import { askFirst } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { Toggle } from '@/components/common/toggle';
import { radius } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { mainAction } from '../parts/button-looks';
import { DayBox, PeriodPicker, usePeriod } from '../period-picker';
import { InvoiceCard } from './invoice-card';
import { ClientToInvoiceCard } from './to-invoice-screen';
import { type Progress, useRun } from './use-run';

function ProgressBar({ progress: { step, done, total } }: { progress: Progress }): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Text role="status" variant="strong" figures>
        {useTranslate()(`monthEnd.${step}`, { done, total })}
      </Text>
      <View style={[styles.bar, { backgroundColor: palette.divider }]}>
        <View style={[styles.bar, { backgroundColor: palette.goldFill, width: `${(100 * done) / total}%` }]} />
      </View>
    </>
  );
}

export function MonthEndScreen(): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const { navigate } = useNavigation();
  const [period, setPeriod] = usePeriod();
  const [issueDate, setIssueDate] = useState(useToday());
  const [rebill, setRebill] = useState(false);
  const [unmailed, setUnmailed] = useState<string[]>([]);
  const [progress, runAll] = useRun();
  const [drafting, issuing] = [useWrite(draftPeriod), useWrite(issueInvoice)];
  const query = useReply(getMonthEnd, { query: period });
  const { clients = [], drafts = [] } = query.data ?? {};
  const ready = clients.filter(({ jobCount, unpricedCount }) => jobCount > unpricedCount);

  function draftAll(): Promise<void> {
    const draft = (clientId: string) => () => drafting.mutateAsync({ body: { ...period, clientId, rebill } });
    const tasks = ready.map(({ id, name }) => ({ name, run: draft(id) }));
    return runAll('drafted', tasks);
  }

  async function issueAndMail({ id, version, clientName }: InvoiceSummary): Promise<void> {
    const { mail } = await issuing.mutateAsync({ body: { id, version, issueDate, send: true } });
    if (!mail) setUnmailed((names) => [...names, clientName]);
  }

  async function issueAll(): Promise<void> {
    const values = { count: drafts.length, total: money(sum(drafts.map(({ totalCents }) => totalCents))) };
    const question = { title: t('monthEnd.question', values), message: t('monthEnd.effect') };
    const tasks = drafts.map((draft) => ({ name: draft.clientName, run: () => issueAndMail(draft) }));
    if (await askFirst({ ...question, confirmLabel: t('monthEnd.confirm') })) await runAll('issued', tasks);
  }

  const step =
    ready.length > 0
      ? { label: t('monthEnd.draftAll', { count: ready.length }), onPress: draftAll }
      : drafts.length > 0 && { label: t('monthEnd.issueAll', { count: drafts.length }), onPress: issueAll };

  const header = (
    <Stack>
      {progress && progress.failures.length > 0 && <Banner tone="danger" message={progress.failures.join('\n')} />}
      {unmailed.length > 0 && (
        <Banner tone="warning" message={t('monthEnd.unmailed', { names: unmailed.join(', ') })} />
      )}
      <Card>
        <PeriodPicker period={period} onChange={setPeriod} />
        {ready.length > 0 && <Toggle label={t('monthEnd.rebill')} value={rebill} onChange={setRebill} />}
        {step && ready.length === 0 && (
          <DayBox label={t('invoicing.issueDate')} day={issueDate} onPick={setIssueDate} />
        )}
      </Card>
    </Stack>
  );
  const renderItem = (item: ClientToInvoice | InvoiceSummary): ReactElement => (
    <Stack>
      {item === clients[0] && <SectionTitle title={t('invoicing.toInvoice')} />}
      {item === drafts[0] && <SectionTitle title={t('invoices.filter.draft')} />}
      {'unpricedCount' in item ? (
        <ClientToInvoiceCard client={item} />
      ) : (
        <InvoiceCard item={item} onPress={() => navigate('Invoice', { invoiceId: item.id })} />
      )}
    </Stack>
  );
  const empty = <Loaded query={query}>{() => <EmptyState icon="check-all" message={t('monthEnd.empty')} />}</Loaded>;

  return (
    <Screen
      fixed
      title={t('monthEnd.title')}
      footer={step && <Button {...mainAction} {...step} busy={progress?.isRunning} />}
    >
      <Stack grow>
        {progress && (
          <HeroCard>
            <ProgressBar progress={progress} />
          </HeroCard>
        )}
        <CardList query={atHand([...clients, ...drafts])} header={header} renderItem={renderItem} empty={empty} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
