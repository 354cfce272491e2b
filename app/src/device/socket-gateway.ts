import { type Topic, topic } from '@berlina/domain/core/endpoint';
import { HEARTBEAT_MS, LIVE_URL, liveEvent, type PushAlert, SESSION_ENDED } from '@berlina/domain/core/live';

import { createListeners } from './listeners';
import type { PushGateway } from './push-gateway';

const LONGEST_WAIT_MS = 30_000;
const SLOW_GREETING_MS = 2000;

/** Alerts and live changes over a WebSocket to our own server. Phones and browsers both use it. */
export function createSocketGateway(serverUrl: string): PushGateway {
  const alerts = createListeners<PushAlert>();
  const changes = createListeners<readonly Topic[]>();
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let patience: typeof timer;

  function catchUp(): void {
    clearTimeout(patience);
    void changes.tell(topic.options);
  }

  function unregister(): void {
    clearTimeout(timer);
    clearTimeout(patience);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  }

  function connect(token: string, failures = 0): void {
    const reconnectIn = (ms: number): void => {
      clearTimeout(timer);
      timer = setTimeout(() => connect(token, failures + 1), ms);
    };
    let greeted = false;

    unregister();
    reconnectIn(HEARTBEAT_MS);
    patience = setTimeout(catchUp, SLOW_GREETING_MS);
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api${LIVE_URL}`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      // An event that a newer server words differently still means that something changed.
      const { topics, alert } = liveEvent.catch({ topics: topic.options }).parse(JSON.parse(data));
      failures = 0;
      reconnectIn(HEARTBEAT_MS * 2);
      if (alert) void alerts.tell(alert);
      if (!greeted) catchUp();
      else if (topics.length > 0) void changes.tell(topics);
      greeted = true;
    };
    socket.onclose = ({ code }) => {
      // Where a network blocks sockets, each failed try stands in for the events that can't arrive.
      if (code === SESSION_ENDED || !greeted) catchUp();
      reconnectIn(Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2));
    };
  }

  return { register: (token) => connect(token), unregister, onAlert: alerts.add, onChange: changes.add };
}
