import { setTimeout as wait } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

import { apiCaller } from '@berlina/dev/server/api-caller';
import { listAlerts } from '@berlina/domain/alerts/endpoints';
import type { Alert } from '@berlina/domain/alerts/schemas';
import { LIVE_URL, liveEvent, type PushAlert } from '@berlina/domain/core/live';

/** Learns of alerts only as a driver's app does: it fetches them when its socket connects or says so, and never polls. */
export function switchOnPhone(serverUrl: string, token: string) {
  const phone = { isConnected: false, pushed: [] as PushAlert[], alerts: new Map<string, Alert>() };
  let socket: WebSocket;
  let isOn = true;

  async function hear(message: unknown) {
    const { topics, alert } = liveEvent.parse(JSON.parse(String(message)));
    if (alert) phone.pushed.push(alert);
    if (phone.isConnected && !alert && !topics.includes('alerts')) return;
    phone.isConnected = true;
    const { items } = await apiCaller(serverUrl, token).call(listAlerts);
    for (const item of items) phone.alerts.set(item.id, item);
  }

  function connect() {
    phone.isConnected = false;
    socket = new WebSocket(`${serverUrl}/api${LIVE_URL}`)
      .on('open', () => socket.send(JSON.stringify({ token })))
      .on('message', (message) => hear(message).catch(() => socket.terminate()))
      .on('error', () => undefined)
      .on('close', () => wait(200).then(() => isOn && connect()));
  }

  connect();
  onTestFinished(() => {
    isOn = false;
    socket.terminate();
  });
  return phone;
}
