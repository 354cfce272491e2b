import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useServices } from '@/hooks/use-services';

import type { RoleNavigator } from './role-navigator';

type Links = RoleNavigator['links'];
type Screens = ReturnType<typeof getStateFromPath>;

/** Where a screen is usually opened from, unless that is the role's first tab. */
function pathBehind(path: string): string | undefined {
  const [section = '', registry] = path.split(/[/?]/).filter(Boolean);
  return {
    requests: '/requests',
    registries: `/registries?registry=${registry}`,
    billing: '/billing',
    invoices: '/billing',
    quotes: '/billing?show=quotes',
    settings: '/settings',
    report: '/settings',
  }[section];
}

/** Stacks a linked screen on the one behind it, so that Back and the sidebar act as if it had been opened from there. */
function screensAt(path: string, links: Links): Screens {
  const linked = getStateFromPath(path, links);
  const screen = linked?.routes.at(-1);
  const behind = screen && pathBehind(path);
  const routes = behind && getStateFromPath(behind, links)?.routes;
  return routes && routes.every(({ name }) => name !== screen.name) ? { routes: [...routes, screen] } : linked;
}

interface Linking {
  container: NavigationContainerRefWithCurrent<ParamListBase>;
  linking: LinkingOptions<ParamListBase>;
}

/** Turns addresses into screens. One that needs a member waits for the sign-in. */
export function useLinking(links: Links, isSignedIn: boolean): Linking {
  const { config } = useServices();
  const container = useNavigationContainerRef<ParamListBase>();
  const waitingPath = useRef<string | null>(null);

  useEffect(() => {
    if (!isSignedIn || !waitingPath.current) return;
    const screens = screensAt(waitingPath.current, links);
    waitingPath.current = null;
    if (screens) container.resetRoot(screens);
  }, [container, isSignedIn, links]);

  function follow(path: string): Screens {
    const screens = screensAt(path, links);
    if (!isSignedIn) waitingPath.current = screens ? null : path;
    return screens;
  }

  return {
    container,
    linking: { prefixes: ['berlina://', config.serverUrl], config: links, getStateFromPath: follow },
  };
}
