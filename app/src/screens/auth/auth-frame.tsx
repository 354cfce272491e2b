import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HeroCard } from '@/components/common/card';
import { Text } from '@/components/common/text';
import { space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';

export function AuthFrame({ children }: PropsWithChildren): ReactElement {
  const t = useTranslate();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <HeroCard style={styles.brand}>
            <Text role="heading" variant="display" colour="gold">
              Berlina
            </Text>
            <Text colour="secondary">{t('auth.tagline')}</Text>
          </HeroCard>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
  },
  brand: { gap: space.sm, padding: space.xl },
});
