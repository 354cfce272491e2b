import type { ReactElement } from 'react';

import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { Button } from './button';

/** The round button at the end of a person's row. Without a number it is left out. */
export function CallButton({ name, phone }: { name: string; phone: string | null | undefined }): ReactElement | null {
  const label = useTranslate()('common.call', { name });
  const { otherApps } = useDevice();
  if (!phone) return null;
  return (
    <Button round look="success" icon="phone-outline" label={label} onPress={() => otherApps.open(`tel:${phone}`)} />
  );
}
