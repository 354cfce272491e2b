import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionRow } from './action-row';

type Props = Omit<ComponentProps<typeof ActionRow>, 'onPress'> & { renderSheet: (close: () => void) => ReactNode };

/** A row that opens a sheet. */
export function SheetRow({ renderSheet, ...row }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <ActionRow {...row} onPress={() => setOpen(true)} />
      {isOpen && renderSheet(() => setOpen(false))}
    </View>
  );
}
