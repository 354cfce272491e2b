import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { darkPalette, lightPalette } from '@berlina/domain/core/palette';

import { radius } from '@/constants/layout';
import { useAppPalette } from '@/hooks/use-palette';

import type { MapPin, RouteMapProps } from '../views';

const CLOSEST_DEGREES = 0.012;
const MARGIN = 1.7;

const pinColours = { pickup: lightPalette.goldFill, dropoff: lightPalette.info, vehicle: lightPalette.success };

function span(degrees: number[]): [middle: number, width: number] {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  // Apple's map throws on a span wider than the globe.
  return [(least + most) / 2, Math.min(Math.max((most - least) * MARGIN, CLOSEST_DEGREES), 180)];
}

function regionAround(pins: MapPin[]): Region {
  const [latitude, latitudeDelta] = span(pins.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = span(pins.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** A view only. It takes no touches, so that the screen scrolls over it, and the route rail says the same in words. */
export function RouteMap({ pins }: RouteMapProps): ReactElement | null {
  const isDark = useAppPalette() === darkPalette;
  if (pins.length === 0) return null;

  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        region={regionAround(pins)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {pins.map(({ kind, label, lat, lng }) => (
          <Marker key={kind} title={label} coordinate={{ latitude: lat, longitude: lng }} pinColor={pinColours[kind]} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
});
