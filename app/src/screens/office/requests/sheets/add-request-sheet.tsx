import type { ReactElement } from 'react';

import { MINUTE_MS } from '@berlina/domain/core/time';
import { pasteRequest, uploadEmail } from '@berlina/domain/requests/endpoints';
import { type BookingRequest, MAX_MESSAGE_BYTES, pastedText } from '@berlina/domain/requests/schemas';

import { useRequestWrite } from '@/api/requests';
import { Button } from '@/components/common/button';
import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useEditor } from '@/components/forms/use-editor';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  onAdded: (request: BookingRequest) => void;
  onClose: () => void;
}

export function AddRequestSheet({ onAdded, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { documents } = useDevice();
  const paste = useRequestWrite(pasteRequest);
  const upload = useRequestWrite(uploadEmail);
  const editor = useEditor({
    schema: pastedText,
    values: { text: '' },
    save: (body) => paste({ body }),
    onSaved: onAdded,
  });

  async function chooseFile(): Promise<void> {
    const file = await documents.choose();
    if (!file) return;
    // One byte past the limit is enough for the server to list it as too large.
    const data = (await file.read()).slice(0, MAX_MESSAGE_BYTES + 1);
    onAdded(await upload({}, { data, headers: { 'Content-Type': 'message/rfc822' }, timeout: 3 * MINUTE_MS }));
  }

  return (
    <FormSheet
      title={t('requests.paste.title')}
      submitLabel={t('requests.paste.submit')}
      editor={editor}
      onClose={onClose}
    >
      <TextField
        editor={editor}
        name="text"
        kind="notes"
        numberOfLines={6}
        label={t('requests.paste.label')}
        hint={t('requests.paste.hint')}
      />
      <Button writes icon="paperclip" label={t('requests.paste.upload')} onPress={chooseFile} />
    </FormSheet>
  );
}
