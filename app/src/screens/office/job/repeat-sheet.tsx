import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { clockOf, dayOf, shiftDay, weekOf } from '@berlina/domain/core/time';
import { type Repeated, repeatJob } from '@berlina/domain/jobs/endpoints';
import { repeatDays, type Repetition, repetition } from '@berlina/domain/jobs/repetition';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useWrite } from '@/api/hooks';
import { Row } from '@/components/common/layout';
import { showToast } from '@/components/common/overlays';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { FieldFrame } from '@/components/forms/field-frame';
import { FormSheet } from '@/components/forms/form-frames';
import { DateField, ToggleField, usePickerField } from '@/components/forms/picker-fields';
import { type Editor, useEditor } from '@/components/forms/use-editor';
import { useOverridableSave } from '@/components/jobs/use-overridable-save';
import { height, radius } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

const USUAL_SPAN_DAYS = 28;

type Typed = z.input<typeof repetition>;

function WeekdaysField({ editor }: { editor: Editor<Typed> }): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const label = useTranslate()('jobActions.repeat.weekdays');
  const { value, choose, box } = usePickerField<Typed, number[]>({ editor, name: 'weekdays', label });
  const chosen = value ?? [];

  return (
    <FieldFrame {...box}>
      <Row gap="xs" wrap>
        {weekOf(useToday()).map((day, index) => {
          const weekday = index + 1;
          const isChosen = chosen.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => choose(isChosen ? chosen.filter((other) => other !== weekday) : [...chosen, weekday])}
              style={[styles.weekday, { backgroundColor: isChosen ? palette.ink : palette.neutralTint }]}
            >
              <Text variant="smallStrong" colour={isChosen ? 'surface' : 'ink'}>
                {formats.day(day, 'weekday')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export function RepeatSheet({ job, onClose }: { job: OfficeJob; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const [today, jobDay] = [useToday(), dayOf(job.pickupAt)];
  const repeat = useWrite(repeatJob);
  const saveOverridably = useOverridableSave();

  function report({ jobIds, daysLeftOut }: Repeated): void {
    const made = t('jobActions.repeat.made', { count: jobIds.length });
    const days = daysLeftOut.map((day) => formats.day(day)).join(', ');
    onClose();
    showToast(
      days ? { message: `${made}. ${t('jobActions.repeat.leftOut', { days })}`, isFailure: true } : { message: made },
    );
  }

  const editor = useEditor<Typed, Repetition, Repeated>({
    schema: repetition,
    values: {
      weekdays: [weekOf(jobDay).indexOf(jobDay) + 1],
      until: shiftDay(jobDay < today ? today : jobDay, USUAL_SPAN_DAYS),
      keepCrew: true,
    },
    save: (chosen) =>
      saveOverridably((overrides) => repeat.mutateAsync({ params: { id: job.id }, body: { ...chosen, ...overrides } })),
    onSaved: report,
  });
  const [weekdays, until] = useWatch({ control: editor.form.control, name: ['weekdays', 'until'] });
  const crew = [job.driverName, job.vehiclePlate, job.supplierName].filter(Boolean).join(', ');

  return (
    <FormSheet
      editor={editor}
      title={t('jobActions.repeat.title')}
      submitLabel={t('jobActions.repeat.make', { count: repeatDays(jobDay, today, { weekdays, until }).length })}
      onClose={onClose}
    >
      <Text colour="secondary">{t('jobActions.repeat.explanation', { time: clockOf(job.pickupAt) })}</Text>
      <WeekdaysField editor={editor} />
      <DateField editor={editor} name="until" label={t('jobActions.repeat.until')} />
      {crew ? (
        <ToggleField editor={editor} name="keepCrew" label={t('jobActions.repeat.keepCrew')} hint={crew} />
      ) : null}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flexGrow: 1,
    maxWidth: '16%',
    minWidth: height.touch,
    minHeight: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
