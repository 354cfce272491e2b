import { type ReactElement, useState } from 'react';

import type { Absence } from '@berlina/domain/planning/absences';
import { createAbsence, deleteAbsence } from '@berlina/domain/planning/endpoints';

import { useWrite } from '@/api/hooks';
import { useAbsence } from '@/api/planning';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { Row } from '@/components/common/layout';
import { showToast } from '@/components/common/overlays';
import { Screen } from '@/components/common/screen';
import { AbsenceRow } from '@/components/planning/absence-row';
import { AbsenceSheet } from '@/components/planning/absence-sheet';
import { PlannedJobs } from '@/components/planning/planned-jobs';
import { useGoBack } from '@/hooks/use-go-back';
import { useTranslate } from '@/hooks/use-translate';
import type { ScreenProps } from '@/navigation/routes';

export function AbsenceScreen({ route }: ScreenProps<'Absence'>): ReactElement {
  const t = useTranslate();
  const goBack = useGoBack();
  const { data: absence, error, refetch } = useAbsence(route.params.absenceId);
  const [isEditing, setEditing] = useState(false);
  const create = useWrite(createAbsence);
  const erase = useWrite(deleteAbsence);

  async function remove({ id, name, driverId, vehicleId, firstDay, lastDay, reason }: Absence): Promise<void> {
    await erase.mutateAsync({ params: { id } });
    goBack();
    const restore = (): unknown => create.mutateAsync({ body: { driverId, vehicleId, firstDay, lastDay, reason } });
    showToast({ message: t('away.removed', { name }), action: { label: t('common.undo'), onPress: restore } });
  }

  const summary = absence && (
    <Card>
      <AbsenceRow absence={absence} jobCount={absence.jobs.length} />
      <Row gap="sm">
        <Button grow writes icon="pencil-outline" label={t('common.edit')} onPress={() => setEditing(true)} />
        <Button grow writes icon="delete-outline" label={t('common.remove')} onPress={() => remove(absence)} />
      </Row>
    </Card>
  );

  return (
    <Screen title={t('away.title')} fixed>
      <PlannedJobs
        dated
        query={{ data: absence?.jobs, error, refetch }}
        header={summary}
        empty={<EmptyState icon="check" message={t('away.covered')} />}
      />
      {isEditing && <AbsenceSheet absence={absence} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
