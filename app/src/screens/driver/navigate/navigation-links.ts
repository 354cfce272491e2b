import type { Place } from '@berlina/domain/driving/places';

import type { IconName } from '@/components/common/icon';
import type { NavigationApp } from '@/device/device';

export const navigationApps: Record<NavigationApp, { label: string; icon: IconName }> = {
  google: { label: 'Google Maps', icon: 'google-maps' },
  waze: { label: 'Waze', icon: 'waze' },
  apple: { label: 'Apple Maps', icon: 'apple' },
};

export function navigationLink(app: NavigationApp, { address, coordinates }: Place): string {
  const destination = encodeURIComponent(coordinates ?? address);
  return {
    google: `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`,
    waze: `https://waze.com/ul?${coordinates ? 'll' : 'q'}=${destination}&navigate=yes`,
    apple: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
  }[app];
}
