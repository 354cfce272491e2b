import { isProblem, type Problem } from '@berlina/domain/core/problem';
import { conflicts, type Overrides } from '@berlina/domain/jobs/conflicts';

import { askFirst, type Question } from '@/components/common/overlays';
import { NOT_SAVED } from '@/components/forms/use-editor';
import { useFormats } from '@/hooks/use-signed-in';
import { useExplain, useTranslate } from '@/hooks/use-translate';

const MAX_LISTED = 3;

type OverridableSave = <Saved>(save: (overrides: Overrides) => Promise<Saved>) => Promise<Saved | typeof NOT_SAVED>;

/**
 * Runs a save. When the server warns of a conflict, or of changing a started job's crew, it asks and runs the save
 * again with the answer. Declining gives `NOT_SAVED`.
 */
export function useOverridableSave(): OverridableSave {
  const t = useTranslate();
  const explain = useExplain();
  const formats = useFormats();

  function aboutConflicts({ details }: Problem): Question {
    const { jobs, absences } = conflicts.parse(details);
    const lines = [
      ...absences.map(({ name, firstDay, lastDay }) =>
        t(firstDay === lastDay ? 'jobWarnings.awayOn' : 'jobWarnings.away', {
          name,
          from: formats.day(firstDay, 'short'),
          to: formats.day(lastDay, 'short'),
        }),
      ),
      ...jobs.map(({ driverName, vehiclePlate, reference, pickupAt, pickupAddress }) => {
        const [first = '', second = ''] = [driverName, vehiclePlate].filter((name) => name !== null);
        const when = formats.dayAndTime(pickupAt, 'short');
        return t('jobWarnings.busy', { count: second ? 2 : 1, first, second, reference, when, pickupAddress });
      }),
    ];
    const rest = lines.splice(MAX_LISTED);
    if (rest.length > 0) lines.push(t('jobWarnings.more', { count: rest.length }));
    return { title: t('jobWarnings.conflict'), message: lines.join('\n\n'), confirmLabel: t('jobWarnings.override') };
  }

  const aboutStartedJob = (warning: Problem): Question => ({
    title: t('jobWarnings.started'),
    message: explain(warning),
    confirmLabel: t('jobWarnings.reassign'),
  });

  return async (save) => {
    const answers = { overrideConflicts: false, reassignStarted: false };
    for (;;) {
      try {
        return await save({ ...answers });
      } catch (error) {
        if (!isProblem(error, 'schedule_conflict', 'crew_under_way')) throw error;
        const isConflict = isProblem(error, 'schedule_conflict');
        const question = (isConflict ? aboutConflicts : aboutStartedJob)(error as Problem);
        if (!(await askFirst({ ...question, cancelLabel: t('jobWarnings.goBack') }))) return NOT_SAVED;
        answers[isConflict ? 'overrideConflicts' : 'reassignStarted'] = true;
      }
    }
  };
}
