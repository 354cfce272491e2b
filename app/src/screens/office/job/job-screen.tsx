import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useJobHistory, useOfficeJob } from '@/api/jobs';
import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/common/text';
import { StatusChip } from '@/components/jobs/status-chip';
import { JobProgress } from '@/components/planning/job-progress';
import { useGoBack } from '@/hooks/use-go-back';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import { JobRecord } from '../job-record/job-record';
import { CancellationBanner } from './cancellation';
import { ChangeList } from './change-list';
import { JobActions } from './job-actions';
import { JobFormScreen } from './job-form';
import { JobHistory } from './job-history';
import { JobSummary } from './job-summary';
import { MissingJob } from './missing-job';
import { type ColleagueEdit, useStoredJobEditor } from './use-stored-job-editor';

// On a narrower phone the status leaves room for the reference alone.
const FULL_TITLE_FROM = 360;

function ColleagueEditSheet({
  name,
  changes,
  dismiss,
  onSave,
}: ColleagueEdit & { onSave: () => unknown }): ReactElement {
  const t = useTranslate();
  const save = (): void => {
    dismiss();
    onSave();
  };
  const buttons = (
    <>
      <Button tall label={t('editor.colleague.review')} onPress={dismiss} />
      <Button tall grow look="gold" label={t('editor.colleague.save')} onPress={save} />
    </>
  );

  return (
    <Sheet title={t('editor.colleague.title', { name })} onClose={dismiss} footer={buttons}>
      <ChangeList changes={changes} />
      <Text colour="secondary">{t('editor.colleague.kept')}</Text>
    </Sheet>
  );
}

function StoredJob({ job, history }: { job: OfficeJob; history: ReactElement }): ReactElement {
  const t = useTranslate();
  const goBack = useGoBack();
  const isOnline = useOnline();
  const { reference } = job;
  const { editor, colleagueEdit } = useStoredJobEditor(job, () => {
    goBack();
    showToast({ message: t('editor.saved', { reference }) });
  });

  const title = useWindowDimensions().width < FULL_TITLE_FROM ? reference : t('job.title', { reference });
  const header = { title, actions: <StatusChip status={job.status} /> };
  // What became of the job stands above its plan.
  const outcome = (
    <>
      <CancellationBanner job={job} />
      <JobProgress job={job} />
      <JobRecord job={job} />
    </>
  );

  // A connection that drops in the middle of an edit leaves the form in place, with Save waiting for it.
  if (!isOnline && !editor.hasUnsavedChanges) {
    return (
      <Screen {...header}>
        {outcome}
        <JobSummary job={job} />
        {history}
      </Screen>
    );
  }

  return (
    <JobFormScreen {...header} editor={editor} job={job} history={history}>
      <JobActions job={job} hasUnsavedChanges={editor.hasUnsavedChanges} />
      {outcome}
      {colleagueEdit && <ColleagueEditSheet {...colleagueEdit} onSave={editor.submit} />}
    </JobFormScreen>
  );
}

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const query = useOfficeJob(route.params.jobId);
  const history = useJobHistory(route.params.jobId);
  if (!query.data) return <MissingJob query={query} />;
  return <StoredJob key={query.data.id} job={query.data} history={<JobHistory query={history} />} />;
}
