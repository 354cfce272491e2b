import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Tone } from '@berlina/domain/core/palette';

import type { Action } from '@/components/common/button';
import { ListRow } from '@/components/common/list-row';
import { usePalette } from '@/hooks/use-palette';
import { usePress } from '@/hooks/use-press';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

/** A row that behaves as a `Button` does. */
export function ActionRow({
  icon,
  tone,
  label,
  detail,
  writes,
  onPress,
}: Action & { tone?: Tone; detail?: string }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { press, pending } = usePress(onPress);
  if (!useOnline() && writes)
    return <ListRow icon={icon} tone="neutral" title={label} detail={t('common.offline.readOnly')} />;

  return (
    <ListRow icon={icon} tone={tone} title={label} detail={detail} onPress={press}>
      {pending ? <ActivityIndicator aria-hidden color={palette.gold} /> : undefined}
    </ListRow>
  );
}
