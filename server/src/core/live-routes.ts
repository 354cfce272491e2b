import type { WebSocket } from '@fastify/websocket';

import type { Topic } from '@berlina/domain/core/endpoint';
import { HEARTBEAT_MS, LIVE_URL, type LiveEvent, liveGreeting, SESSION_ENDED } from '@berlina/domain/core/live';
import { Problem } from '@berlina/domain/core/problem';

import { callerOf } from '../accounts/sessions';
import type { Caller } from './access';
import { announce, type Announcement } from './live';
import type { Parts, Server } from './parts';

const GREETING_WAIT_MS = 10_000;
const TOPICS_FOR_EVERYONE: Topic[] = ['company', 'team', 'registries'];

function isFor({ member }: Caller, { memberId, topics }: Announcement): boolean {
  if (memberId) return memberId === member.id;
  return member.role !== 'driver' || topics.some((topic) => TOPICS_FOR_EVERYONE.includes(topic));
}

async function relay(socket: WebSocket, greeting: string, { db, live }: Parts): Promise<void> {
  const send = (event: LiveEvent): void => socket.send(JSON.stringify(event));
  const { token } = liveGreeting.parse(JSON.parse(greeting));
  let caller = await callerOf(db, token);
  if (socket.readyState !== socket.OPEN) return;

  const forward = async (announcement: Announcement): Promise<void> => {
    // A change to the team may have ended this session or altered its role.
    if (announcement.topics.includes('team')) caller = await callerOf(db, token);
    if (isFor(caller, announcement)) send({ topics: announcement.topics, alert: announcement.alert });
  };
  const unsubscribe = live.subscribe(caller.companyId, (announcement) => {
    forward(announcement).catch((error) => hangUp(socket, error));
  });
  const sendHeartbeat = (): void => send({ topics: [] });
  const heartbeat = setInterval(sendHeartbeat, HEARTBEAT_MS);
  socket.on('message', () => {
    // Answers to a client that sends probes but doesn't read must not accumulate in memory.
    if (socket.bufferedAmount === 0) sendHeartbeat();
  });
  socket.once('close', () => {
    unsubscribe();
    clearInterval(heartbeat);
  });
  sendHeartbeat();
}

function hangUp(socket: WebSocket, cause: unknown): void {
  socket.close(cause instanceof Problem ? SESSION_ENDED : undefined);
}

export function liveRoutes(server: Server, parts: Parts): void {
  server.get(LIVE_URL, { websocket: true, config: { access: 'public' } }, (socket) => {
    const greetingTimeout = setTimeout(() => socket.terminate(), GREETING_WAIT_MS).unref();
    socket.once('message', (greeting) => {
      clearTimeout(greetingTimeout);
      relay(socket, String(greeting), parts).catch((error) => hangUp(socket, error));
    });
  });
}

/** Announces the topics of each member's write that succeeds. Public routes and chores announce for themselves. */
export function announceWrites(server: Server, { db }: Parts): void {
  server.addHook('onResponse', async ({ method, caller, routeOptions }, reply) => {
    const { topics, access } = routeOptions.config;
    if (!topics || access === 'public' || method === 'GET' || method === 'HEAD' || reply.statusCode >= 300) return;
    await announce(db, { companyId: caller.companyId, topics: [...topics] });
  });
}
