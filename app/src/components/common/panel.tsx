import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { radius, space } from '@/constants/layout';
import { PaletteContext, useAppPalette } from '@/hooks/use-palette';
import { useDevice } from '@/hooks/use-services';
import { useWide } from '@/hooks/use-wide';

import { Rise } from './rise';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
  tall?: boolean;
  /** Drawn over the panel and its backdrop. */
  above?: ReactNode;
}

const InPanel = createContext(false);

/**
 * When two modals close in one step, iOS dismisses only the upper one and leaves the app frozen behind the other. So
 * there a panel inside a panel is no modal. It also covers the system's sheets: open those from the outer panel only.
 */
function OverModal({ children }: PropsWithChildren): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/** In a browser, Modal loses track of what opened it when a field inside takes the focus at once. */
function useReturnOfFocus(): void {
  const { browserTab } = useDevice();
  const [returnFocus] = useState(() => browserTab?.rememberFocus());
  useEffect(() => returnFocus, [returnFocus]);
}

/** The frame of sheets and questions: at the foot of a phone, centred on a wide screen. Back and Escape close it. */
export function Panel({ label, onClose, tall, above, children }: Props): ReactElement {
  useReturnOfFocus();
  // Not the colours of the card that opened it.
  const palette = useAppPalette();
  const insets = useSafeAreaInsets();
  const isWide = useWide();
  const shape = isWide ? styles.dialog : { paddingBottom: Math.max(insets.bottom, space.lg) };

  const content = (
    <PaletteContext value={palette}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <View style={[styles.fill, isWide ? styles.centre : styles.foot, { paddingTop: insets.top + space.xl }]}>
          <Rise style={[styles.panel, shape, tall && styles.tall, { backgroundColor: palette.surface }]}>
            {children}
          </Rise>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
      {above}
    </PaletteContext>
  );

  if (use(InPanel) && Platform.OS === 'ios') return <OverModal>{content}</OverModal>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <InPanel value>{content}</InPanel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: { padding: space.xl, borderRadius: radius.card },
  tall: { height: 680 },
});
