import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { formatPhone } from '@berlina/domain/core/phone';
import { correctRequest } from '@berlina/domain/requests/endpoints';
import { type BookingRequest, requestForm, validTrip } from '@berlina/domain/requests/schemas';

import { useRequestWrite } from '@/api/requests';
import { type Editor, useEditor } from '@/components/forms/use-editor';

import { useDesk } from '../request-desk';

export type TypedRequest = z.input<typeof requestForm>;
type Values = z.output<typeof requestForm>;

const FIELDS = requestForm.keyof().options;

function valuesOf({ parsed, fromEmail, notes }: BookingRequest): Values {
  return { ...parsed, phone: parsed.phone && formatPhone(parsed.phone), fromEmail, notes };
}

interface Correcting {
  editor: Editor<TypedRequest>;
  /** The request as it would be with what has been typed. */
  draft: BookingRequest;
  saveAndConfirm: () => Promise<void>;
}

/** Only the fields that were edited here are sent, and the others follow a colleague's corrections. */
export function useCorrections(request: BookingRequest): Correcting {
  const desk = useDesk();
  const correct = useRequestWrite(correctRequest);
  const isConfirming = useRef(false);
  const stored = useRef(valuesOf(request));

  const editor = useEditor({
    schema: requestForm,
    values: valuesOf(request),
    save: (checked) => {
      const edited = FIELDS.filter((field) => checked[field] !== stored.current[field]);
      const body = Object.fromEntries(edited.map((field) => [field, checked[field]]));
      return isConfirming.current ? desk.confirm(request, body) : correct({ params: { id: request.id }, body });
    },
  });
  const { form } = editor;

  useEffect(() => {
    const latest = valuesOf(request);
    if (FIELDS.every((field) => latest[field] === stored.current[field])) return;
    const typed = { ...form.getValues() };
    const unsaved = FIELDS.filter((field) => typed[field] !== form.formState.defaultValues?.[field]);
    form.reset(latest);
    for (const field of unsaved) form.setValue(field, typed[field], { shouldDirty: true });
    stored.current = latest;
  }, [form, request]);

  return {
    editor,
    draft: { ...request, parsed: validTrip(useWatch({ control: form.control })) },
    saveAndConfirm: async () => {
      isConfirming.current = true;
      await editor.submit();
      isConfirming.current = false;
    },
  };
}
