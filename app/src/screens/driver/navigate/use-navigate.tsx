import { type ReactNode, useState } from 'react';
import { create } from 'zustand';

import { nextPlaces, type Place, placesOf } from '@berlina/domain/driving/places';

import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/overlays';
import type { NavigationApp } from '@/device/device';
import { useDevice, usePreference } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

import { NavigationAppSheet } from './navigation-app-sheet';
import { navigationLink } from './navigation-links';

// Stops aren't reported, so the last place navigated to is the best guess at how far along a job is.
const useLastChosen = create<Record<string, number>>(() => ({}));

interface Navigate {
  /** One for each place that the driver may be heading to, and the sheet of apps while it is open. */
  buttons: ReactNode;
  goTo: (placeIndex: number) => Promise<void>;
}

export function useNavigate(job: MyJob): Navigate {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const [usualApp, setUsualApp] = usePreference('navigationApp');
  const [asking, setAsking] = useState<{ place: Place; installed: NavigationApp[] } | null>(null);
  const lastChosen = useLastChosen((byJob) => byJob[job.id]);

  function open(app: NavigationApp, place: Place): void {
    if (job.status === 'started') useLastChosen.setState({ [job.id]: place.index });
    otherApps
      .open(navigationLink(app, place))
      .catch(() => showToast({ message: t('navigate.failed'), isFailure: true }));
  }

  async function goTo(placeIndex: number): Promise<void> {
    const place = placesOf(job)[placeIndex];
    if (!place) return;
    const installed = await otherApps.navigationApps();
    if (usualApp && installed.includes(usualApp)) open(usualApp, place);
    // With none installed, Google's link opens in the browser.
    else if (installed.length < 2) open(installed[0] ?? 'google', place);
    else setAsking({ place, installed });
  }

  const buttons = (
    <>
      {nextPlaces(job, lastChosen).map(({ kind, index }) => (
        <Button
          key={index}
          grow
          icon="navigation-variant-outline"
          label={t(`navigate.to.${kind}`, { index })}
          onPress={() => goTo(index)}
        />
      ))}
      {asking && (
        <NavigationAppSheet
          address={asking.place.address}
          installed={asking.installed}
          onClose={() => setAsking(null)}
          onChoose={(app, always) => {
            if (always) setUsualApp(app);
            setAsking(null);
            open(app, asking.place);
          }}
        />
      )}
    </>
  );
  return { buttons, goTo };
}
