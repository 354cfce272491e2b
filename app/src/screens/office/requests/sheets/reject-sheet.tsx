import type { ReactElement } from 'react';

import { rejectRequest } from '@berlina/domain/requests/endpoints';
import { type BookingRequest, rejection } from '@berlina/domain/requests/schemas';

import { useRequestWrite } from '@/api/requests';
import { Banner } from '@/components/common/banner';
import { showToast } from '@/components/common/overlays';
import { FormSheet } from '@/components/forms/form-frames';
import { ToggleField } from '@/components/forms/picker-fields';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useTranslate } from '@/hooks/use-translate';

export function RejectSheet({ request, onClose }: { request: BookingRequest; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const reject = useRequestWrite(rejectRequest);
  const { id, fromEmail, language, duplicate } = request;
  const editor = useEditor({
    schema: rejection,
    // Refusing a duplicate would tell the customer that their one trip is off.
    values: { reason: '', sendReply: !duplicate },
    save: (body) => reject({ params: { id }, body }),
    onSaved: () => {
      onClose();
      showToast({ message: t('requests.rejected') });
    },
  });

  return (
    <FormSheet
      title={t('requests.rejection.title')}
      submitLabel={t('requests.rejection.submit')}
      editor={editor}
      onClose={onClose}
    >
      <TextField editor={editor} name="reason" kind="notes" label={t('requests.rejection.reason')} />
      {fromEmail ? (
        <ToggleField
          editor={editor}
          name="sendReply"
          label={t('requests.rejection.reply')}
          hint={t(`requests.rejection.replyTo.${language}`, { email: fromEmail })}
        />
      ) : (
        <Banner icon="email-off-outline" message={t('requests.reply.noAddress')} />
      )}
    </FormSheet>
  );
}
