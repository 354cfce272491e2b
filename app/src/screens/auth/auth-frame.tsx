import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card, HeroCard } from '@/components/common/card';
import { Detail } from '@/components/common/facts';
import { Row, Stack } from '@/components/common/layout';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import mark from '../../../assets/mark.png';

const TALL_FROM = 760;

function Brand(): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  const isRoomy = useWindowDimensions().height >= TALL_FROM || isWide;
  const Lockup = isRoomy ? Stack : Row;

  return (
    <HeroCard style={[isRoomy && styles.roomy, isWide && styles.half]}>
      <Lockup gap="lg" grow={isWide}>
        <View style={styles.markWindow}>
          <Image aria-hidden source={mark} style={styles.mark} />
        </View>
        <Stack gap="xs" grow={!isRoomy}>
          <Text role="heading" variant={isRoomy ? 'display' : 'title'} colour="gold" maxFontSizeMultiplier={1.3}>
            Berlina
          </Text>
          <Text variant={isRoomy ? 'body' : 'small'} colour="secondary">
            {t('auth.tagline')}
          </Text>
        </Stack>
      </Lockup>
      {isWide && (
        <Stack>
          <Detail icon="calendar-check-outline" text={t('auth.promises.plan')} />
          <Detail icon="steering" text={t('auth.promises.drive')} />
          <Detail icon="file-document-outline" text={t('auth.promises.bill')} />
        </Stack>
      )}
    </HeroCard>
  );
}

interface Props extends PropsWithChildren {
  title: string;
  lead?: string;
  /** Under the card. */
  footer?: ReactNode;
}

export function AuthFrame({ title, lead, footer, children }: Props): ReactElement {
  const isWide = useWide();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, isWide && styles.widePage]}
        >
          <Stack style={isWide && styles.sideBySide}>
            <Brand />
            <Card style={isWide && styles.half}>
              <SectionTitle title={title} />
              {lead ? <Text colour="secondary">{lead}</Text> : null}
              {children}
            </Card>
          </Stack>
          {footer}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
  },
  widePage: { maxWidth: 920 },
  sideBySide: { flexDirection: 'row', minHeight: 460 },
  half: { flex: 1, justifyContent: 'center', padding: space.xxl },
  roomy: { padding: space.xl },
  // The picture has an app icon's margins, which this window crops.
  markWindow: { width: 44, height: 58, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  mark: { width: 116, height: 116 },
});
