import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { lightPalette } from '@berlina/domain/core/palette';

import type { LocationTracker } from '../background';
import { LOCATION_TASK, positions } from './tasks';

// A fraction of the time between pings, so that a fix which comes a second early doesn't cost a whole turn.
const FIX_INTERVAL_MS = 15_000;

const whileDriving: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: FIX_INTERVAL_MS,
  // iOS ignores `timeInterval`.
  deferredUpdatesInterval: Platform.OS === 'ios' ? FIX_INTERVAL_MS : 0,
  // Otherwise a waiting car goes silent.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

export const locationTracker: LocationTracker = {
  permission: async () => {
    const { granted, status } = await Location.getForegroundPermissionsAsync();
    if (!granted) return status;
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'whileOpen';
  },
  requestPermission: async () => {
    // Both systems offer the background only once the foreground is allowed.
    if ((await Location.requestForegroundPermissionsAsync()).granted)
      await Location.requestBackgroundPermissionsAsync();
    return locationTracker.permission();
  },
  start: async ({ title, body }) => {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return;
    // Android starts a foreground service only for an app in view.
    if (Platform.OS === 'android' && AppState.currentState !== 'active') return;
    // Also when the task is registered already: starting again is what revives a service that the system killed.
    await Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...whileDriving,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: lightPalette.hero },
    });
  },
  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },
  onPosition: positions.add,
};
