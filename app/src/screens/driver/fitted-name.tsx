import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';

const MEASURED_AT = 40;
const MARGIN = 0.96;
const LINE_HEIGHT = 1.2;
const LETTER_WIDTH = 0.55;
const NO_SIZE = { width: 0, height: 0 };

/** Breaks a name, at spaces and hyphens, into the lines that can be drawn largest in a room of this shape. */
function inBestLines(name: string, across: number, down: number): string {
  const wrappedAt = (length: number): string[] =>
    name.match(new RegExp(`\\S.{0,${length}}(-|(?= |$))|[^ -]+-?|\\S`, 'g')) ?? [];
  const sizeOf = (lines: string[]): number =>
    Math.min(down / lines.length / LINE_HEIGHT, ...lines.map(({ length }) => across / length / LETTER_WIDTH));
  const layouts = Array.from(name, (_, length) => wrappedAt(length));
  return layouts.sort((a, b) => sizeOf(b) - sizeOf(a))[0]?.join('\n') ?? '';
}

/** Measures an unseen copy of the name, then draws it at the size that fills the room. */
export function FittedName({ name, sideways }: { name: string; sideways: boolean }): ReactElement {
  const [room, setRoom] = useState(NO_SIZE);
  const [measured, setMeasured] = useState(NO_SIZE);
  const [across, down] = sideways ? [room.height, room.width] : [room.width, room.height];
  const fitted = Math.floor(MEASURED_AT * MARGIN * Math.min(across / measured.width, down / measured.height));
  const sized = (fontSize: number): object => ({ fontSize, lineHeight: fontSize * LINE_HEIGHT });
  const text = inBestLines(name, across, down);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View aria-hidden style={styles.unseen}>
        <Text
          variant="display"
          allowFontScaling={false}
          style={sized(MEASURED_AT)}
          onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}
        >
          {text}
        </Text>
      </View>
      {Number.isFinite(fitted) && fitted > 0 && (
        <Text
          role="heading"
          variant="display"
          centred
          allowFontScaling={false}
          style={[sized(fitted), styles.name, { width: across }, sideways && styles.sideways]}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  unseen: { position: 'absolute', width: 10_000, alignItems: 'flex-start', opacity: 0 },
  name: { flexShrink: 0 },
  sideways: { transform: [{ rotate: '90deg' }] },
});
