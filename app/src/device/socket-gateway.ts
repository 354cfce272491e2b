import { type Topic, topic } from '@berlina/domain/core/endpoint';
import {
  HEARTBEAT_MS,
  LIVE_PROBE,
  LIVE_URL,
  liveEvent,
  type PushAlert,
  SESSION_ENDED,
} from '@berlina/domain/core/live';

import { createListeners } from './listeners';
import type { PushGateway } from './push-gateway';

const LONGEST_WAIT_MS = 30_000;
const SLOW_GREETING_MS = 2000;
export const PROBE_TIMEOUT_MS = 5000;

/** Alerts and live changes over a WebSocket to our own server. Phones and browsers both use it. */
export function createSocketGateway(serverUrl: string): PushGateway {
  const alerts = createListeners<PushAlert>();
  const changes = createListeners<readonly Topic[]>();
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let greetingTimer: typeof reconnectTimer;
  /** Set once the current socket has received a message. */
  let lastMessage: { token: string; receivedAt: number } | undefined;

  function catchUp(): void {
    clearTimeout(greetingTimer);
    void changes.tell(topic.options);
  }

  function unregister(): void {
    clearTimeout(reconnectTimer);
    clearTimeout(greetingTimer);
    lastMessage = undefined;
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  }

  function scheduleReconnect(token: string, delayMs: number, failures = 0): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => connect(token, failures), delayMs);
  }

  function connect(token: string, failures = 0): void {
    const reconnectIn = (delayMs: number): void => scheduleReconnect(token, delayMs, failures + 1);
    let greeted = false;

    unregister();
    reconnectIn(HEARTBEAT_MS);
    greetingTimer = setTimeout(catchUp, SLOW_GREETING_MS);
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api${LIVE_URL}`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      // An event that a newer server words differently still means that something changed.
      const { topics, alert } = liveEvent.catch({ topics: topic.options }).parse(JSON.parse(data));
      failures = 0;
      lastMessage = { token, receivedAt: Date.now() };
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

  /** Keeps a socket that still answers, because a new one costs a TLS handshake. */
  function register(token: string): void {
    const isHeartbeatRecent =
      lastMessage?.token === token && Date.now() - lastMessage.receivedAt < HEARTBEAT_MS + PROBE_TIMEOUT_MS;
    if (!isHeartbeatRecent || socket?.readyState !== WebSocket.OPEN) return connect(token);

    socket.send(LIVE_PROBE);
    scheduleReconnect(token, PROBE_TIMEOUT_MS);
    catchUp();
  }

  return { register, unregister, onAlert: alerts.add, onChange: changes.add };
}
