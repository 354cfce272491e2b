import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { height, radius, space } from '@/constants/layout';
import { typeface } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { Button } from './button';
import { Icon } from './icon';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  onEnter?: () => void;
}

export function SearchBox({ label, value, onChange, autoFocus, onEnter }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: palette.surface, borderColor: isFocused ? palette.goldFill : palette.divider },
      ]}
    >
      <Icon name="magnify" colour="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.goldFill}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={100}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onSubmitEditing={onEnter}
        blurOnSubmit={!onEnter}
        style={[styles.input, { color: palette.ink }]}
      />
      {value !== '' && (
        <Button
          round
          look="quiet"
          icon="close"
          label={t('common.clear', { label: t('common.search') })}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** Heads a sheet of choices. At a desk one types and presses Enter; on a phone that key only puts the keyboard away. */
export function ChoiceSearchBox({ onEnter, ...typing }: Pick<Props, 'value' | 'onChange' | 'onEnter'>): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  return <SearchBox {...typing} label={t('common.search')} autoFocus={isWide} onEnter={isWide ? onEnter : undefined} />;
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: height.input,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', fontFamily: typeface.regular, fontSize: 16 },
});
