import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkPalette } from '@berlina/domain/core/palette';

import { Icon } from '@/components/common/icon';
import { Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, space } from '@/constants/layout';
import { PaletteContext, usePalette } from '@/hooks/use-palette';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { driverTabs } from './driver-navigator';
import { officeTabs } from './office-navigator';
import type { Tab } from './routes';

type ItemProps = Pick<Tab, 'name' | 'icon' | 'Badge'> & { isCurrent: boolean; onPress: () => void };

function SidebarItem({ name, icon, Badge, isCurrent, onPress }: ItemProps): ReactElement {
  const colour = isCurrent ? 'gold' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={icon} colour={colour} />
      <Text colour={colour} grow>
        {useTranslate()(`tabs.${name}`)}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
}

/** Takes the tab bar's place on a wide screen, and stays while screens open beside it. */
export function Sidebar({ state: { routes } }: { state: NavigationState }): ReactElement {
  const navigation = useNavigation();
  const { company } = useSignedIn();
  const { top } = useSafeAreaInsets();
  const { hero } = usePalette();

  const home = routes.findLast(({ name }) => name.endsWith('Tabs')) ?? { name: 'OfficeTabs', key: '' };
  const tabs = home.name === 'OfficeTabs' ? officeTabs : driverTabs;
  const current = routes.some(({ name }) => name === 'OfficeSettings')
    ? 'Settings'
    : (getFocusedRouteNameFromRoute(home) ?? tabs[0]?.name);

  return (
    <View style={[styles.sidebar, { backgroundColor: hero, paddingTop: top + space.xl }]}>
      <PaletteContext value={darkPalette}>
        <Text variant="title" colour="gold" style={styles.inset}>
          Berlina
        </Text>
        <Stack role="tablist" gap="xs" grow>
          {tabs.map((tab) => (
            <SidebarItem
              key={tab.name}
              {...tab}
              isCurrent={current === tab.name}
              onPress={() => navigation.dispatch(StackActions.popTo(home.name, { screen: tab.name }))}
            />
          ))}
          {tabs === officeTabs && (
            <SidebarItem
              name="Settings"
              icon="cog-outline"
              isCurrent={current === 'Settings'}
              onPress={() => navigation.navigate('OfficeSettings', undefined, { pop: true })}
            />
          )}
        </Stack>
        <Text variant="small" colour="secondary" style={styles.inset}>
          {company.name}
        </Text>
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 220, gap: space.xl, padding: space.lg, paddingBottom: space.xl },
  inset: { paddingHorizontal: 14 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 46,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: 'rgba(157, 190, 255, 0.12)' },
});
