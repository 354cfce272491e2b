import { createListeners } from '@/device/listeners';

import { createConnection } from './connection';

function watchConnection() {
  const networkListeners = createListeners<boolean>();
  const connection = createConnection({ onChange: networkListeners.add });
  const onResume = jest.fn();
  connection.onResume(onResume);
  const stopWatching = connection.watch(() => undefined);
  const reconnect = () => {
    connection.setState({ online: false });
    connection.setState({ online: true });
  };
  return { onResume, reconnect, stopWatching, changeNetwork: () => networkListeners.tell(true) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resumes as soon as the server answers again', () => {
  const { onResume, reconnect } = watchConnection();

  reconnect();

  expect(onResume).toHaveBeenCalledTimes(1);
});

test('backs off when every resume causes another reconnect', () => {
  const { onResume, reconnect } = watchConnection();
  const startTime = Date.now();
  const resumeSeconds = [];
  onResume.mockImplementation(() => {
    resumeSeconds.push((Date.now() - startTime) / 1000);
    setTimeout(reconnect, 100);
  });

  reconnect();
  jest.advanceTimersByTime(200_000);

  expect(resumeSeconds).toEqual([0, 10, 30, 70, 130, 190]);
});

test('resumes without a cooldown after the device reports a network change', () => {
  const { onResume, reconnect, changeNetwork } = watchConnection();
  reconnect();

  changeNetwork();
  reconnect();

  expect(onResume).toHaveBeenCalledTimes(2);
});

test('drops a deferred resume when watching stops', () => {
  const { onResume, reconnect, stopWatching } = watchConnection();
  reconnect();
  reconnect();

  stopWatching();
  jest.advanceTimersByTime(60_000);

  expect(onResume).toHaveBeenCalledTimes(1);
});
