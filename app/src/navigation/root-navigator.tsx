import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createFormats } from '@berlina/domain/core/format';

import { navigationTheme } from '@/constants/library-themes';
import { usePalette } from '@/hooks/use-palette';
import { usePreference, useServices } from '@/hooks/use-services';
import { type SignedIn, SignedInContext } from '@/hooks/use-signed-in';
import { useWide } from '@/hooks/use-wide';

import { navigatorFor } from './role-navigator';
import { Sidebar } from './sidebar';
import { useLinking } from './use-linking';
import { useNotificationTaps } from './use-notification-taps';

const Stack = createNativeStackNavigator();

function useWhoIsSignedIn(): SignedIn | null {
  const { session, member } = useServices();
  const { membership } = useStore(session);
  const { runtime } = useStore(member);
  const [language] = usePreference('language');
  return useMemo(
    () => membership && runtime && { ...membership, ...runtime, formats: createFormats(language, membership.company) },
    [membership, runtime, language],
  );
}

function Shell({ state, children }: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  useNotificationTaps();
  const fillsScreen = state.routes[state.index]?.name === 'NameSign';
  const hasSidebar = useWide() && use(SignedInContext) !== null && !fillsScreen;
  return (
    <View style={styles.shell}>
      {hasSidebar && <Sidebar state={state} />}
      <View role="main" style={styles.screens}>
        {children}
      </View>
    </View>
  );
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const signedIn = useWhoIsSignedIn();
  const [isDriving] = usePreference('driving');
  const role = signedIn?.member.role;
  const { screens, links } = useMemo(() => navigatorFor(role, isDriving), [role, isDriving]);
  const { container, linking } = useLinking(links, signedIn !== null);

  return (
    <SignedInContext value={signedIn}>
      <NavigationContainer
        theme={useMemo(() => navigationTheme(palette), [palette])}
        ref={container}
        linking={linking}
        documentTitle={{ formatter: () => (signedIn ? `${signedIn.company.name} · Berlina` : 'Berlina') }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => <Shell state={state}>{children}</Shell>}
        >
          {screens.map((screen) => (
            // A new key drops the screens of the member, or the role, that was here before.
            <Stack.Screen key={screen.name} navigationKey={[signedIn?.memberId, role].join()} {...screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </SignedInContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
