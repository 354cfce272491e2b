import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/button';
import { Icon, type IconName } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { height, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

import { FieldFrame } from './field-frame';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** The present choice in words. */
  shown: string | null | undefined;
  /** Given when the field may be left empty. */
  onClear?: () => void;
  renderPicker: (close: () => void) => ReactNode;
}

/** Looks like an input and opens a picker. Its accessible name is "Label: choice". */
export function PickerBox({
  label,
  hint,
  error,
  icon = 'chevron-down',
  shown,
  onClear,
  renderPicker,
}: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const canClear = Boolean(shown) && onClear;

  const open = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          { backgroundColor: palette.surface, borderColor: error ? palette.danger : palette.outline },
        ]}
      >
        <Touchable
          aria-label={`${label}: ${shown || t('common.choose')}`}
          onPress={open}
          style={[styles.target, !canClear && styles.alone]}
        >
          <Text colour={shown ? 'ink' : 'secondary'} grow numberOfLines={2}>
            {shown || t('common.choose')}
          </Text>
          {!canClear && <Icon name={icon} colour="secondary" />}
        </Touchable>
        {canClear && <Button round look="quiet" icon="close" label={t('common.clear', { label })} onPress={canClear} />}
        {isOpen && renderPicker(() => setOpen(false))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: height.input / 2 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: height.input - 2,
    paddingLeft: 19,
    borderRadius: height.input / 2,
  },
  alone: { paddingRight: space.md },
});
