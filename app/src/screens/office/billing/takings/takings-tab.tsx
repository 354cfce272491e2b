import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getTakings, type TakingsDay, type TakingsJob } from '@berlina/domain/billing/takings';

import { useReply } from '@/api/hooks';
import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { type Choice, ChoiceSheet } from '@/components/common/choice-sheet';
import { EmptyState } from '@/components/common/empty-state';
import { Initials } from '@/components/common/icon-circle';
import { Ruled } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Loaded } from '@/components/common/loaded';
import { SectionTitle } from '@/components/common/section-title';
import { SplitView } from '@/components/common/split-view';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { TakingsCard } from './takings-card';
import { TakingsRow } from './takings-row';

function JobChoices({ job, onClose }: { job: TakingsJob; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const { navigate } = useNavigation();
  const { id, clientId, invoiceId } = job;
  const invoice = invoiceId
    ? { label: t('takings.openInvoice'), value: () => navigate('Invoice', { invoiceId }) }
    : { label: t('takings.makeInvoice'), value: () => navigate('InvoiceEditor', { clientId, paidJobId: id }) };
  const choices: Choice<() => void>[] = [
    { icon: 'car-outline', label: t('takings.openJob'), value: () => navigate('Job', { jobId: id }) },
    { icon: 'file-document-outline', ...invoice },
  ];
  return <ChoiceSheet title={job.clientName} choices={choices} onChoose={(go) => go()} onClose={onClose} />;
}

function PaidJobs({ takings: { jobs, currency } }: { takings: TakingsDay }): ReactElement {
  const t = useTranslate();
  const { time } = useFormats();
  const [chosen, setChosen] = useState<TakingsJob | null>(null);
  if (jobs.length === 0) return <EmptyState icon="cash-register" message={t('takings.empty')} />;
  return (
    <Card>
      <Ruled>
        {jobs.map((job) => (
          <TakingsRow
            key={job.id}
            job={job}
            currency={currency}
            when={time(job.pickupAt)}
            onPress={() => setChosen(job)}
          />
        ))}
      </Ruled>
      {chosen && <JobChoices job={chosen} onClose={() => setChosen(null)} />}
    </Card>
  );
}

function ByDriver({ takings: { drivers, currency } }: { takings: TakingsDay }): ReactElement | null {
  const t = useTranslate();
  const { money } = useFormats();
  if (drivers.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('takings.byDriver')} />
      <Card>
        <Ruled>
          {drivers.map(({ id, name, cashCents, cardCents, totalCents }) => (
            <ListRow
              key={id}
              leading={<Initials name={name ?? t('takings.suppliers')} />}
              title={name ?? t('takings.suppliers')}
              detail={t('takings.split', { cash: money(cashCents, currency), card: money(cardCents, currency) })}
              value={money(totalCents, currency)}
            />
          ))}
        </Ruled>
      </Card>
    </>
  );
}

interface Props {
  tabs: ReactElement;
  date: string;
  onChoose: (date: string) => void;
}

export function TakingsTab({ tabs, date, onChoose }: Props): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  const { navigate } = useNavigation();
  const query = useReply(getTakings, { query: { date } }, { placeholderData: keepPreviousData });

  const summary = (takings: TakingsDay): ReactElement => (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.summary}>
      <TakingsCard takings={takings} onChoose={onChoose} />
      {takings.toSettleCount > 0 && (
        <Banner
          tone="warning"
          title={`${t('takings.toSettle')}:`}
          message={t('job.count', { count: takings.toSettleCount })}
          onPress={() => navigate('ToSettle')}
        />
      )}
      {!isWide && <PaidJobs takings={takings} />}
      <ByDriver takings={takings} />
    </ScrollView>
  );
  const list = (
    <>
      {tabs}
      <Loaded query={query}>{summary}</Loaded>
    </>
  );
  return <SplitView list={list} detail={query.data && <PaidJobs takings={query.data} />} />;
}

const styles = StyleSheet.create({ summary: { gap: space.md, paddingBottom: space.xl } });
