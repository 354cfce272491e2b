import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/common/button';
import { Screen } from '@/components/common/screen';
import { Sheet } from '@/components/common/sheet';
import { ConnectionBanner } from '@/components/shell/connection-banner';
import { useTranslate } from '@/hooks/use-translate';

import type { Editor } from './use-editor';
import { useGuardedExit, useLeaveGuard } from './use-leave-guard';

interface SubmitProps {
  editor: Pick<Editor<FieldValues>, 'submit' | 'isSaving' | 'hasUnsavedChanges'>;
  submitLabel?: string;
  /** It saves on the device, or is worth trying with no known connection. */
  worksOffline?: boolean;
}

export function SubmitButton({ editor, submitLabel, worksOffline }: SubmitProps): ReactElement {
  const t = useTranslate();
  return (
    <Button
      tall
      grow
      look="gold"
      label={submitLabel ?? t('common.save')}
      writes={!worksOffline}
      busy={editor.isSaving}
      onPress={editor.submit}
    />
  );
}

/** A screen that is one form. Its `footer` stands before the Save button. */
export function FormScreen({
  editor,
  submitLabel,
  worksOffline,
  footer,
  ...screen
}: SubmitProps & ComponentProps<typeof Screen>): ReactElement {
  useLeaveGuard(editor.hasUnsavedChanges);
  const buttons = (
    <>
      {footer}
      <SubmitButton editor={editor} submitLabel={submitLabel} worksOffline={worksOffline} />
    </>
  );
  return <Screen {...screen} footer={buttons} />;
}

type FormSheetProps = PropsWithChildren<SubmitProps & { title: string; onClose: () => void }>;

export function FormSheet({ title, onClose, children, ...submit }: FormSheetProps): ReactElement {
  const exit = useGuardedExit(submit.editor.hasUnsavedChanges);
  return (
    <Sheet title={title} onClose={() => exit(onClose)} footer={<SubmitButton {...submit} />}>
      {!submit.worksOffline && <ConnectionBanner />}
      {children}
    </Sheet>
  );
}
