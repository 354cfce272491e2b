import { useState } from 'react';

import { isProblem, Problem } from '@berlina/domain/core/problem';
import { updateJob } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { SuggestedCrew } from '@berlina/domain/planning/crews';

import { refetchTopics } from '@/api/cache';
import { useWrite } from '@/api/hooks';
import { showToast } from '@/components/common/overlays';
import { NOT_SAVED } from '@/components/forms/use-editor';
import { useOverridableSave } from '@/components/jobs/use-overridable-save';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

interface Assigning {
  assign: (crew: SuggestedCrew) => Promise<void>;
  /** The crew that is being saved. */
  pendingId: string | null;
}

export function useAssign(job: OfficeJob, onAssigned: () => void): Assigning {
  const t = useTranslate();
  const { replies } = useServices();
  const update = useWrite(updateJob);
  const saveOrAsk = useOverridableSave();
  const [pendingId, setPendingId] = useState<string | null>(null);

  async function save({ paid, paymentMethod, ...plan }: OfficeJob): Promise<OfficeJob | typeof NOT_SAVED> {
    try {
      return await saveOrAsk((answers) =>
        update.mutateAsync({ params: { id: job.id }, body: { ...plan, ...answers } }),
      );
    } catch (error) {
      if (!isProblem(error, 'stale_version')) throw error;
      void refetchTopics(replies, ['jobs']);
      throw new Problem('job_just_changed');
    }
  }

  async function assign({ id, driver, vehicle }: SuggestedCrew): Promise<void> {
    setPendingId(id);
    const crew = { driverId: driver.id, vehicleId: vehicle.id, supplierId: null };
    const saved = await save({ ...job, ...crew }).finally(() => setPendingId(null));
    if (saved === NOT_SAVED) return;

    onAssigned();
    const undo = { label: t('common.undo'), onPress: () => save({ ...job, version: saved.version }) };
    showToast({
      message: t('assign.done', { name: driver.name, plate: vehicle.plate }),
      // Undoing could not bring the first driver's start back.
      action: job.status === 'started' ? undefined : undo,
    });
  }

  return { assign, pendingId };
}
