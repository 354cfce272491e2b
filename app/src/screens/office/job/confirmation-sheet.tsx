import { type ReactElement, useEffect } from 'react';

import { confirmation, sendConfirmation } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { useWrite } from '@/api/hooks';
import { useEntry } from '@/api/registries';
import { Banner } from '@/components/common/banner';
import { showToast } from '@/components/common/overlays';
import { Text } from '@/components/common/text';
import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

export function ConfirmationSheet({ job, onClose }: { job: OfficeJob; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const send = useWrite(sendConfirmation);
  const clientEmail = useEntry('clients', job.clientId).data?.email ?? '';
  const editor = useEditor({
    schema: confirmation,
    values: { to: clientEmail },
    save: (body) => send.mutateAsync({ params: { id: job.id }, body }),
    onSaved: ({ to }) => {
      onClose();
      showToast({ message: t('jobActions.confirm.sent', { to }) });
    },
  });

  const { getValues, reset } = editor.form;
  useEffect(() => {
    if (!getValues('to')) reset({ to: clientEmail });
  }, [clientEmail, getValues, reset]);

  return (
    <FormSheet
      editor={editor}
      title={t('jobActions.confirm.title')}
      submitLabel={t('jobActions.confirm.send')}
      onClose={onClose}
    >
      <Text colour="secondary">{t('jobActions.confirm.contents', { client: job.clientName })}</Text>
      {!job.driverId && <Banner tone="warning" message={t('jobActions.confirm.noDriver')} />}
      <TextField editor={editor} name="to" kind="email" label={t('jobActions.confirm.to')} />
    </FormSheet>
  );
}
