import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

import type { Tab } from './routes';

const { Navigator, Screen } = createBottomTabNavigator();

function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }): ReactElement | null {
  const t = useTranslate();
  const palette = usePalette();
  const { tapFeedback } = useDevice();
  if (useWide()) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: palette.surface, borderColor: palette.divider, paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ name, icon, Badge }, index) => {
        const isCurrent = index === state.index;
        const colour = isCurrent ? 'gold' : 'secondary';
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPressIn={tapFeedback}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            // Equal, except that a long Italian word gets the room it needs.
            style={[styles.tab, { flex: Math.max(label.length, 8) }]}
          >
            <Icon name={icon} size={24} colour={colour} />
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
            <View style={styles.badge}>{Badge && <Badge />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A browser keeps the other tabs behind the current one, where the keyboard would still reach them. */
function Scene({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && Platform.OS === 'web' && styles.hidden]}>{children}</View>;
}

export function Tabs({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm },
  badge: { position: 'absolute', top: 2, left: '56%' },
});
