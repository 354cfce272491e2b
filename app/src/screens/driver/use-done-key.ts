import type { InputProps } from '@/components/forms/input';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

/** On a phone the number pad hides the rest of the form, so its Done key puts the pad away and saves nothing. */
export function useDoneKey(): Partial<InputProps> {
  const t = useTranslate();
  if (useWide()) return {};
  return {
    enterKeyHint: 'done',
    // iOS's number pad has no such key, and gets a bar with this label above it.
    inputAccessoryViewButtonLabel: t('common.done'),
    submitBehavior: 'blurAndSubmit',
    onSubmitEditing: undefined,
  };
}
