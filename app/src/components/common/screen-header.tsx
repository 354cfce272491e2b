import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useGoBack } from '@/hooks/use-go-back';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import { Button } from './button';
import { Initials } from './icon-circle';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface HeaderProps {
  title: string;
  /** The line above a tab's large title. A screen without one gets a Back button instead. */
  overline?: string;
  /** Stands at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, overline, actions }: HeaderProps): ReactElement {
  const t = useTranslate();
  const goBack = useGoBack();
  const isTab = overline !== undefined;

  return (
    <Row gap="sm">
      {!isTab && <Button round look="surface" icon="chevron-left" label={t('common.back')} onPress={goBack} />}
      <Stack gap="none" grow>
        {isTab && (
          <Text variant="small" colour="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {overline || '\u00A0'}
          </Text>
        )}
        <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Stack>
      {actions}
    </Row>
  );
}

/** The last action of each office tab. On a wide screen the sidebar leads to Settings instead. */
export function SettingsShortcut(): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const { member } = useSignedIn();
  if (useWide()) return null;
  return (
    <Touchable aria-label={t('tabs.Settings')} onPress={() => navigation.navigate('OfficeSettings')}>
      <Initials name={member.name} />
    </Touchable>
  );
}
