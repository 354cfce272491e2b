import { type ReactElement, useEffect, useState } from 'react';

import { dayIn, monthOf } from '@berlina/domain/core/time';
import { listMyExpenses } from '@berlina/domain/driving/endpoints';

import { atHand, type Query, useReply } from '@/api/hooks';
import { Card } from '@/components/common/card';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { MonthStepper } from '@/components/common/month-stepper';
import { showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { SyncBanner } from '@/components/driving/sync-banner';
import { useNow, useToday } from '@/hooks/use-clock';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyExpense, MyJob } from '@/offline/driver-view';

import { ExpenseRow } from './expense-row';
import { type ExpenseDraft, ExpenseSheet } from './expense-sheet';
import { MonthSummary } from './month-summary';

/** Newest first. This month and the last are on the device, and earlier ones are fetched. */
function useMonthExpenses(month: string): Query<MyExpense[]> {
  const { company } = useSignedIn();
  const snapshot = useDriverState('snapshot');
  const isOnDevice = snapshot !== null && month >= snapshot.expensesFrom;
  const local = useDriverState('expenses').filter(({ createdAt }) =>
    dayIn(company.timeZone, createdAt).startsWith(month),
  );
  const { data, error, refetch } = useReply(listMyExpenses, { query: { month } }, { enabled: !isOnDevice });
  // The snapshot is fetched after each action is sent, which may have corrected one of these.
  useEffect(() => {
    if (!isOnDevice) void refetch();
  }, [isOnDevice, refetch, snapshot?.updatedAt]);
  if (!isOnDevice && !data) return { data, error, refetch };

  const fetched = isOnDevice
    ? []
    : (data?.items ?? []).map((expense) => ({ ...expense, isUnsent: false, photoName: null }));
  const byId = new Map([...fetched, ...local].map((expense) => [expense.id, expense]));
  return atHand([...byId.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt)));
}

/** The running job comes first, then whichever ended or begins closest to now. */
function nearestFirst(jobs: MyJob[], now: number): MyJob[] {
  const gap = (job: MyJob): number =>
    job.status === 'started' ? 0 : Math.abs(Date.parse(job.closedAt ?? job.pickupAt) - now);
  return jobs.filter(({ status }) => status !== 'cancelled').sort((a, b) => gap(a) - gap(b));
}

export function ExpensesScreen(): ReactElement {
  const t = useTranslate();
  const { formats, member } = useSignedIn();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [draft, setDraft] = useState<ExpenseDraft | null>(null);
  const expenses = useMonthExpenses(month);
  const jobs = nearestFirst(useDriverState('jobs'), useNow());

  const add = (): void =>
    jobs[0] ? setDraft({ jobId: jobs[0].id }) : showToast({ message: t('expenses.needsJob'), isFailure: true });

  return (
    <Screen
      fixed
      overline={member.name}
      title={t('tabs.Expenses')}
      banner={<SyncBanner />}
      add={{ label: t('expenses.addOne'), onPress: add }}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <CardList
        query={expenses}
        header={<MonthSummary expenses={expenses.data ?? []} />}
        renderItem={(expense) => (
          <Card>
            <ExpenseRow dated expense={expense} onOpen={setDraft} />
          </Card>
        )}
        empty={<EmptyState icon="receipt-text-outline" message={t('expenses.empty')} />}
      />
      {draft && (
        <ExpenseSheet
          draft={draft}
          expenses={expenses.data}
          jobChoices={jobs.map((job) => ({
            value: job.id,
            label: `${formats.dayAndTime(job.pickupAt, 'short')}, ${job.reference}`,
            detail: job.pickupAddress,
          }))}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}
