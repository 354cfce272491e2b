import { type ComponentProps, type ReactElement, useState } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useAbsences } from '@/api/planning';
import { CardList } from '@/components/common/card-list';
import { useNow } from '@/hooks/use-clock';

import { AssignSheet } from './assign-sheet';
import { PlannedJob } from './planned-job';

type Props = Omit<ComponentProps<typeof CardList<OfficeJob>>, 'renderItem'> & { dated?: boolean };

/** A list of jobs, any of which can be assigned from its row. */
export function PlannedJobs({ dated, ...list }: Props): ReactElement {
  const now = useNow();
  const { data: absences } = useAbsences();
  const [assigningId, setAssigningId] = useState<string | null>(null);

  return (
    <>
      <CardList
        {...list}
        renderItem={(job) => (
          <PlannedJob job={job} now={now} absences={absences} dated={dated} onAssign={setAssigningId} />
        )}
      />
      {assigningId !== null && <AssignSheet jobId={assigningId} onClose={() => setAssigningId(null)} />}
    </>
  );
}
