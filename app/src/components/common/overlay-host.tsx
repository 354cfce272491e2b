import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { darkPalette } from '@berlina/domain/core/palette';

import { height, radius, space } from '@/constants/layout';
import { PaletteContext } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { Button } from './button';
import { Icon } from './icon';
import { Stack } from './layout';
import { overlays, type Question, type Toast } from './overlays';
import { Panel } from './panel';
import { Rise } from './rise';
import { SectionTitle } from './section-title';
import { Text } from './text';

const TOAST_MS = 3500;
const ABOVE_FOOTER = 96;

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { message, isFailure, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => overlays.setState({ toast: null }),
      toast.action || toast.isFailure ? TOAST_MS * 2 : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): unknown => {
    overlays.setState({ toast: null });
    return action?.onPress();
  };

  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_FOOTER }]}>
      <PaletteContext value={darkPalette}>
        <Rise role={isFailure ? 'alert' : 'status'} style={[styles.toast, !action && styles.untouchable]}>
          <Icon
            name={isFailure ? 'alert-circle-outline' : 'check-circle-outline'}
            colour={isFailure ? 'danger' : 'success'}
          />
          <Text variant="small" style={styles.message}>
            {message}
          </Text>
          {action && <Button look="plain" label={action.label} onPress={act} style={styles.action} />}
        </Rise>
      </PaletteContext>
    </View>
  );
}

function QuestionPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Question & { answer: (agreed: boolean) => void }): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  return (
    <Panel label={title} onClose={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.question}>
        <SectionTitle title={title} />
        {message ? <Text colour="secondary">{message}</Text> : null}
      </ScrollView>
      <Stack style={isWide && styles.dialogButtons}>
        <Button
          tall
          grow={isWide}
          look={destructive ? 'danger' : 'gold'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button grow={isWide} label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
      </Stack>
    </Panel>
  );
}

export function OverlayHost(): ReactElement | null {
  const id = useId();
  const { toast, question, hosts } = useStore(overlays);

  useEffect(() => {
    overlays.setState((now) => ({ hosts: [...now.hosts, id] }));
    return () => overlays.setState((now) => ({ hosts: now.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <QuestionPanel {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: height.button,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: darkPalette.buttonBorder,
    backgroundColor: darkPalette.hero,
    boxShadow: '0 6px 16px rgba(8, 16, 27, 0.3)',
  },
  untouchable: { pointerEvents: 'none' },
  message: { paddingVertical: space.md, paddingLeft: space.sm, paddingRight: space.lg },
  action: { flexShrink: 0, paddingLeft: space.xs },
  dialogButtons: { flexDirection: 'row-reverse' },
  question: { gap: space.sm, paddingVertical: space.sm },
});
