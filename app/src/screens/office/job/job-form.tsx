import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clockOf } from '@berlina/domain/core/time';

import { Card } from '@/components/common/card';
import { ChoiceSheet } from '@/components/common/choice-sheet';
import { Stack } from '@/components/common/layout';
import type { HeaderProps } from '@/components/common/screen-header';
import { FormScreen } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { CrewFields } from './crew-fields';
import { PassengerFields } from './passenger-fields';
import { PriceFields } from './price-fields';
import { TripFields } from './trip-fields';
import { type JobEditorOptions, type JobFieldsProps, useJobEditor } from './use-job-editor';

function RepeatedTimeSheet({ editor }: JobFieldsProps): ReactElement | null {
  const t = useTranslate();
  const { repeatedTime } = editor;
  if (!repeatedTime) return null;

  const choices = (['earlier', 'later'] as const).map((which) => ({
    value: repeatedTime[which],
    icon: 'clock-outline' as const,
    label: t(`editor.twice.${which}`, { time: clockOf(repeatedTime[which]) }),
    detail: t(`editor.twice.${which}Detail`),
  }));
  const saveWith = (pickupAt: string): void => {
    editor.fill({ pickupAt });
    void editor.submit();
  };
  return (
    <ChoiceSheet title={t('editor.twice.title')} choices={choices} onChoose={saveWith} onClose={repeatedTime.dismiss} />
  );
}

type FrameProps = PropsWithChildren<HeaderProps & { submitLabel?: string }>;

/** The plan's fields, in two columns where they fit. Its children stand above them, and `history` after. */
export function JobFormScreen({
  editor,
  job,
  history,
  children,
  ...frame
}: FrameProps & JobFieldsProps & { history?: ReactNode }): ReactElement {
  const t = useTranslate();
  const isWide = useWide();

  return (
    <FormScreen {...frame} editor={editor} fullWidth={isWide} footer={isWide && <View style={styles.beforeSave} />}>
      {children}
      <Stack style={isWide && styles.columns}>
        <Stack grow={isWide}>
          <TripFields editor={editor} job={job} />
          <PassengerFields editor={editor} job={job} />
        </Stack>
        <Stack grow={isWide}>
          <CrewFields editor={editor} job={job} />
          <PriceFields editor={editor} job={job} />
          <Card>
            <TextField editor={editor} name="notes" kind="notes" label={t('editor.field.notes')} />
            <TextField editor={editor} name="officeNotes" kind="notes" label={t('editor.field.officeNotes')} />
          </Card>
        </Stack>
      </Stack>
      {history}
      <RepeatedTimeSheet editor={editor} />
    </FormScreen>
  );
}

/** A whole screen that plans a new job from starting values, and hands the plan to `save`. */
export function JobForm<Saved>({
  values,
  save,
  onSaved,
  ...frame
}: FrameProps & JobEditorOptions<Saved>): ReactElement {
  return <JobFormScreen {...frame} editor={useJobEditor({ values, save, onSaved })} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  beforeSave: { flexGrow: 5 },
});
