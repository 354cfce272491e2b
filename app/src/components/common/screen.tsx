import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/shell/connection-banner';
import { READING_WIDTH, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';

import { type Action, Button } from './button';
import { type HeaderProps, ScreenHeader } from './screen-header';

interface Props extends PropsWithChildren<HeaderProps> {
  /** In place of the offline banner. */
  banner?: ReactNode;
  /** A row of buttons pinned to the foot, clear of the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The gold "+": floating on a phone, in the header on a wide screen. */
  add?: Action;
  /** The content scrolls by itself, as a `CardList` does. */
  fixed?: boolean;
  /** Uses all of a wide screen, rather than a column of reading width. */
  fullWidth?: boolean;
}

export function Screen({
  banner = <ConnectionBanner />,
  footer,
  add,
  fixed,
  fullWidth,
  actions,
  children,
  ...header
}: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useWide();
  const column = [styles.column, { paddingHorizontal: isWide ? space.xl : space.lg }, !fullWidth && styles.reading];
  // Under a tab, the tab bar already keeps clear of the home indicator.
  const bottom = header.overline === undefined ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[column, styles.top, { paddingTop: insets.top + (isWide ? space.xl : space.md) }]}>
        <ScreenHeader
          {...header}
          actions={
            <>
              {actions}
              {add && isWide && <Button look="gold" icon="plus" {...add} />}
            </>
          }
        />
        {banner}
      </View>

      <View style={styles.fill}>
        {fixed ? (
          <View style={[styles.fill, column]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled, { paddingBottom: space.xl + bottom }]}
          >
            {children}
          </ScrollView>
        )}
        {add && !isWide && (
          <Button
            round
            tall
            look="gold"
            icon="plus"
            {...add}
            style={[styles.floating, { bottom: space.lg + bottom }]}
          />
        )}
      </View>

      {footer ? (
        <View
          style={[
            styles.foot,
            {
              backgroundColor: palette.surface,
              borderColor: palette.divider,
              paddingBottom: Math.max(bottom, space.md),
            },
          ]}
        >
          <View style={[column, styles.buttons]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: space.md },
  reading: { maxWidth: READING_WIDTH },
  top: { paddingBottom: space.md },
  scrolled: { flexGrow: 1 },
  floating: { position: 'absolute', right: space.lg, boxShadow: '0 6px 16px rgba(8, 16, 27, 0.25)' },
  foot: { borderTopWidth: 1, paddingTop: space.md },
  buttons: { flexDirection: 'row', gap: space.sm },
});
