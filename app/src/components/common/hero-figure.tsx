import type { ReactElement } from 'react';

import { Stack } from './layout';
import { Text } from './text';

/** The figure that a `HeroCard` leads with. */
export function HeroFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="small" colour="gold">
        {label}
      </Text>
      <Text variant="display" figures maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
    </Stack>
  );
}
