import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { day } from '@berlina/domain/core/fields';
import { copyOf, returnTripOf } from '@berlina/domain/jobs/copies';
import { createJob } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useWrite } from '@/api/hooks';
import { useOfficeJob } from '@/api/jobs';
import { showToast } from '@/components/common/overlays';
import { useToday } from '@/hooks/use-clock';
import { useGoBack } from '@/hooks/use-go-back';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

import type { JobValues } from './draft';
import { JobForm } from './job-form';
import { MissingJob } from './missing-job';

function NewJobForm({ title, values }: { title: string; values: JobValues }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const create = useWrite(createJob);

  function leave({ id: jobId, reference }: OfficeJob): void {
    goBack();
    showToast({
      message: t('editor.saved', { reference }),
      action: { label: t('editor.open'), onPress: () => navigation.dispatch(StackActions.push('Job', { jobId })) },
    });
  }
  return <JobForm title={title} values={values} save={(body) => create.mutateAsync({ body })} onSaved={leave} />;
}

export function NewJobScreen({ route }: ScreenProps<'NewJob'>): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const date = day.safeParse(route.params?.date).data ?? today;
  const { clientId, passengerId, driverId, vehicleId, supplierId } = route.params ?? {};
  const values = { date, clientId, driverId, vehicleId, supplierId, passengerIds: passengerId ? [passengerId] : [] };
  return <NewJobForm title={t('editor.newJob')} values={values} />;
}

export function CopyJobScreen({ route }: ScreenProps<'CopyJob'>): ReactElement {
  const t = useTranslate();
  const query = useOfficeJob(route.params.jobId);
  if (!query.data) return <MissingJob query={query} />;

  const { reference } = query.data;
  return route.params.as === 'returnTrip' ? (
    <NewJobForm title={t('editor.returnOf', { reference })} values={returnTripOf(query.data)} />
  ) : (
    <NewJobForm title={t('editor.copyOf', { reference })} values={copyOf(query.data)} />
  );
}
