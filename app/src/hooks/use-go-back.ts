import { useNavigation } from '@react-navigation/native';

/** Goes back or, on a screen that was opened by a link, to the role's first screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const [home] = navigation.getState()?.routeNames ?? [];
    if (navigation.canGoBack()) navigation.goBack();
    else if (home) navigation.reset({ routes: [{ name: home as never }] });
  };
}
