import '../../../test/stand-in-modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import * as StoreReview from 'expo-store-review';
import { defineTask } from 'expo-task-manager';
import { Appearance, AppState, Modal, Platform } from 'react-native';

import { Sheet } from '@/components/common/sheet';
import { AppFrame } from '@/components/shell/app-frame';
import { ServicesContext } from '@/hooks/use-services';
import { createServices } from '@/runtime/services';

import { disk, Paths } from '../../../test/stand-in-files';
import { createPhoneDevice } from './phone-device';
import { startOnPhone } from './start-on-phone';
import { defineTasks } from './tasks';

const serverUrl = 'https://berlina.example.test';
const device = createPhoneDevice({ serverUrl, hasGoogleMapsKey: false });
const isIos = Platform.OS === 'ios';

const allowed = { granted: true, status: 'granted', canAskAgain: true };
const refused = { granted: false, status: 'denied', canAskAgain: false };
const bytes = new Uint8Array([1, 2, 3]);

const services = createServices(device, { serverUrl });
const wrapper = ({ children }) => (
  <ServicesContext value={services}>
    <AppFrame>{children}</AppFrame>
  </ServicesContext>
);
const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

function inCache(name: string) {
  const uri = `${Paths.cache}/${name}`;
  disk.set(uri, bytes);
  return { uri };
}

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  AppState.currentState = 'active';
});

test('starts behind the splash, in the chosen appearance, and calls no server but ours', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  services.preferences.choose({ appearance: 'dark' });
  await waitFor(() => expect(AsyncStorage.setItem).toHaveBeenCalled());

  startOnPhone();
  expect(defineTask).toHaveBeenCalledTimes(2);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${serverUrl}/api/health`);
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await screen.findByRole('button', { name: 'Sign in' });
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('keeps the token where a locked phone can read it, and passes on a failed read', async () => {
  await device.secrets.write('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'after first unlock',
  });

  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(device.secrets.read('session')).rejects.toThrow();
});

test('makes ids without the random source that Hermes lacks', () => {
  const { getRandomValues, randomUUID } = crypto;
  Object.assign(crypto, { getRandomValues: undefined, randomUUID: undefined });
  const ids = new Set([device.newId(), device.newId()]);
  Object.assign(crypto, { getRandomValues, randomUUID });
  expect([...ids]).toEqual(Array(2).fill(expect.stringMatching(/^[\da-f-]{36}$/)));
});

describe('location', () => {
  const notice = { title: 'Job in progress', body: 'The office sees your position.' };
  function answer(foreground: object, background: object) {
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  }

  test('asks no further and tracks nothing once refused', async () => {
    answer(refused, refused);
    expect(await device.location.requestPermission()).toBe('denied');
    await device.location.start(notice);
    await device.location.stop();

    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('tracks a waiting car until stopped, even with the background refused', async () => {
    answer(allowed, refused);
    expect(await device.location.requestPermission()).toBe('whileOpen');
    await device.location.start(notice);
    const [task, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect(options).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: notice.title },
    });

    Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);
    await device.location.stop();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(task);
  });

  test('starts from the background only where the system allows it', async () => {
    answer(allowed, allowed);
    AppState.currentState = 'background';
    await device.location.start(notice);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  test('holds a task that launched the app until the session is back', async () => {
    const [onPosition, onWake] = [jest.fn(), jest.fn()];
    const restored = new Promise((later) => setTimeout(later)).then(() => {
      device.location.onPosition(onPosition);
      device.background.onWake(onWake);
    });
    defineTasks(restored);
    const tasks = Object.fromEntries(defineTask.mock.calls);
    const fix = (latitude: number) => ({ coords: { latitude, longitude: 9.19 }, timestamp: 0 });

    await Promise.all([
      tasks['berlina-location']({ data: null, error: { message: 'kCLErrorDomain 0' } }),
      tasks['berlina-location']({ data: { locations: [fix(45.1), fix(45.2)] } }),
      tasks['berlina-location']({ data: { locations: [{ ...fix(45.3), timestamp: 1000 }] } }),
      tasks['berlina-wake']({}),
    ]);
    expect(onPosition.mock.calls).toEqual([[{ lat: 45.2, lng: 9.19, at: '1970-01-01T00:00:00.000Z' }]]);
    expect(onWake).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  const moved = { id: 'alert-1', title: 'Job moved', body: '15:15, was 14:30', path: '/my-jobs/1' };

  test('tell a refusal from a question not yet asked, and show nothing in either case', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...refused, canAskAgain: true });
    expect(await device.notifier.permission()).toBe('undetermined');
    await device.notifier.show(moved);
    Notifications.getPermissionsAsync.mockResolvedValue(refused);
    expect(await device.notifier.permission()).toBe('denied');
    await device.notifier.show(moved);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('give the path of the one whose tap launched the app', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(allowed);
    await device.notifier.show(moved);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

    expect(await new Promise(device.notifier.onOpen)).toBe(moved.path);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('receipts', () => {
  function openCamera(permission: object) {
    const onCapture = jest.fn();
    Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
    render(<device.Camera onCapture={onCapture} onClose={jest.fn()} />, { wrapper });
    return onCapture;
  }

  test('are photographed once the camera is ready', async () => {
    const onCapture = openCamera(allowed);
    expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
    fireEvent(screen.getByTestId('viewfinder'), 'cameraReady');
    await press('Take the photo');
    expect(onCapture).toHaveBeenCalledWith('file:///cache/shot.jpg');
  });

  test('come from the gallery while the camera is refused, which the settings can undo', async () => {
    const onCapture = openCamera(refused);
    launchImageLibraryAsync.mockResolvedValue({ assets: [inCache('chosen.heic')] });
    await press('Choose a photo');
    expect(onCapture).toHaveBeenCalledWith('file:///cache/chosen.heic');

    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    Camera.getCameraPermissionsAsync.mockResolvedValue(allowed);
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeOnTheScreen();
  });

  test('are shrunk, and kept out of the cache under a name that holds no folder', async () => {
    const bitmap = { width: 3000, height: 4000, release: jest.fn(), saveAsync: async () => inCache('shrunk.jpg') };
    const picture = { resize: jest.fn().mockReturnThis(), renderAsync: async () => bitmap, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(picture);

    const name = await device.photos.keep('file:///cache/shot.jpg');
    expect(picture.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
    expect(await device.photos.uriOf(name)).toBe(`${Paths.document}/receipts/${name}`);
    expect(await device.photos.bytesOf(name)).toBe(bytes.buffer);

    await device.photos.remove(name);
    await device.photos.remove(name);
    expect(await device.photos.bytesOf(name)).toBeNull();
  });
});

describe('documents', () => {
  const invoice = { name: 'Invoice B/2027/7.pdf', mediaType: 'application/pdf', bytes: bytes.buffer };

  test('are printed on A4, and shared once however fast the second tap', async () => {
    Print.printToFileAsync.mockImplementation(async () => inCache('printed.pdf'));
    const share = () => device.documents.shareAsPdf('Job sheet 27-0142', '<p>Sheet</p>');
    await Promise.all([share(), share()]);
    expect(Print.printToFileAsync.mock.calls).toMatchObject([[{ html: '<p>Sheet</p>', width: 595, height: 842 }]]);
    expect(shareAsync.mock.calls).toEqual([
      ['file:///cache/outgoing/Job-sheet-27-0142.pdf', { mimeType: 'application/pdf' }],
    ]);

    await share();
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('may have a slash in their name, and can be shared again after a failure', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(device.documents.share(invoice)).rejects.toThrow('No activity');
    await device.documents.share(invoice);
    expect(disk.get(shareAsync.mock.calls[1][0])).toEqual(bytes);
  });

  test('can be previewed and closed without printing', async () => {
    Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await device.documents.viewPdf(invoice);
    expect(disk.get(Print.printAsync.mock.lastCall[0].uri)).toEqual(bytes);
  });

  test('are uploaded by their address, with a type even when the picker knows none', async () => {
    const contacts = { ...inCache('contacts.vcf'), name: 'contacts.vcf' };
    getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockResolvedValueOnce({ assets: [contacts] });
    expect(await device.documents.choose()).toBeNull();

    const form = { append: jest.fn() };
    (await device.documents.choose()).appendTo(form, 'file');
    expect(form.append).toHaveBeenCalledWith('file', { ...contacts, type: 'application/octet-stream' });
  });
});

test('offers only the navigation apps that are installed', async () => {
  Linking.canOpenURL.mockImplementation(async (url) => !url.startsWith('waze'));
  expect(await device.otherApps.navigationApps()).toEqual(isIos ? ['google', 'apple'] : ['google']);
});

test('asks for a rating only where a store can, and keeps quiet about its refusal', async () => {
  StoreReview.isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  StoreReview.requestReview.mockRejectedValue(new Error('Not installed by Google Play'));
  await device.otherApps.askForRating();
  await device.otherApps.askForRating();
  expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
});

test('draws a map around its pins, and on Android only with a key', () => {
  expect(device.RouteMap !== null).toBe(isIos);

  const { RouteMap } = createPhoneDevice({ serverUrl, hasGoogleMapsKey: true });
  const pins = [
    { kind: 'pickup', label: 'Malpensa', lat: 46, lng: 8 },
    { kind: 'dropoff', label: 'Milano', lat: 45, lng: 9 },
  ];
  render(<RouteMap pins={pins} />, { wrapper });
  expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject({
    latitude: 45.5,
    longitude: 8.5,
    latitudeDelta: 1.7,
  });
});

test('picks a time, whatever renders behind the picker meanwhile', async () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  const picker = () => (
    <device.ClockPicker title="Pickup" value="14:30" onPick={(clock) => onPick(clock)} onClose={onClose} />
  );
  render(picker(), { wrapper }).rerender(picker());
  const night = new Date(2020, 0, 15, 2, 30);

  if (isIos) {
    fireEvent(screen.getByLabelText('Hour and minutes'), 'valueChange', {}, night);
    await press('Done');
  } else {
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, night);
  }
  expect(onPick).toHaveBeenCalledWith('02:30');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opens a sheet from a sheet without the second modal that can freeze iOS', () => {
  render(
    <Sheet title="Client" onClose={jest.fn()}>
      <Sheet title="New client" onClose={jest.fn()} />
    </Sheet>,
    { wrapper },
  );
  expect(screen.getByRole('heading', { name: 'New client' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isIos ? 1 : 2);
});
