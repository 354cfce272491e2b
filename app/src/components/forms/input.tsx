import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { height, radius, space } from '@/constants/layout';
import { typeface, typeScale } from '@/constants/typography';

import { FieldFrame } from './field-frame';

export interface InputProps extends Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'> {
  label: string;
  hint?: string;
  error?: string;
  /** Figures that can be read at arm's length. */
  large?: boolean;
  /** Inside the field, at its end: a unit or a round button. */
  accessory?: ReactNode;
  ref?: Ref<NativeInput>;
}

/** A labelled text input. In a form, use `TextField`. */
export function Input({ label, hint, error, large, accessory, ...input }: InputProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <TextInput
          {...(input as object)}
          mode="outlined"
          accessibilityLabel={label}
          error={Boolean(error)}
          maxFontSizeMultiplier={large ? 1.2 : 2}
          outlineStyle={input.multiline ? styles.box : styles.pill}
          style={!input.multiline && (large ? styles.large : styles.line)}
          contentStyle={[
            styles.text,
            input.multiline && styles.lines,
            large && styles.figures,
            Boolean(accessory) && styles.beforeAccessory,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  box: { borderRadius: radius.banner },
  line: { height: height.input },
  large: { height: 72, fontSize: typeScale.display.fontSize },
  text: { minWidth: 0, width: '100%', paddingLeft: 20, paddingRight: 20 },
  lines: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
  figures: { fontFamily: typeface.semibold, fontVariant: ['tabular-nums'] },
  beforeAccessory: { paddingRight: 56 },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.sm,
    minWidth: height.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
