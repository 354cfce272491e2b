import { once } from 'node:events';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { memoryStorage } from '@berlina/dev/stand-ins/memory-storage';
import { disableMember } from '@berlina/domain/accounts/team';
import { listAlerts } from '@berlina/domain/alerts/endpoints';
import { unseenMove } from '@berlina/domain/alerts/rules';
import { topic } from '@berlina/domain/core/endpoint';
import { HEARTBEAT_MS, SESSION_ENDED } from '@berlina/domain/core/live';
import { getJob } from '@berlina/domain/jobs/endpoints';
import { sql } from '@berlina/server/core/database';
import type { TestMember } from '@berlina/server/test/test-company';
import { startTestServer } from '@berlina/server/test/test-server';

import { createApi } from '@/api/client';
import { singleWindow } from '@/device/single-window';
import { createSocketGateway, PROBE_TIMEOUT_MS } from '@/device/socket-gateway';

import { createAlertInbox } from './alert-inbox';
import { memberStorage } from './member-storage';

// The office calls one server, and every phone here the other.
const officeServer = await startTestServer();
const driverServer = await startTestServer({ DATABASE_URL: officeServer.parts.settings.databaseUrl });

describe('the socket', () => {
  const sockets: WebSocket[] = [];
  vi.stubGlobal(
    'WebSocket',
    class extends WebSocket {
      constructor(url: string) {
        super(url);
        sockets.push(this.on('error', () => undefined));
      }
    },
  );
  afterAll(() => void vi.unstubAllGlobals());
  afterEach(() => void vi.useRealTimers());

  async function listenAs({ token }: Pick<TestMember, 'token'>) {
    const gateway = createSocketGateway(driverServer.url);
    const heard = { alerts: [], changes: [] };
    gateway.register(token);
    onTestFinished(gateway.unregister);
    const socket = sockets.at(-1);
    const closeCode = new Promise((closed) => socket.once('close', closed));
    await new Promise(gateway.onChange);
    await Promise.resolve();
    gateway.onAlert((alert) => heard.alerts.push(alert));
    gateway.onChange((topics) => heard.changes.push(topics));
    return { ...heard, gateway, socket, closeCode };
  }

  test('carries an alert from another server to its driver alone', async () => {
    const { driver, addMember, addAssignedJob, editJob } = await officeServer.newCompany();
    const sara = await addMember();
    const [marcoHears, saraHears] = [await listenAs(driver), await listenAs(sara)];
    const strangerHears = await listenAs((await officeServer.newCompany()).owner);

    const job = await addAssignedJob();
    await editJob(job, { pickupAddress: 'Linate Airport' });
    await editJob(job, { driverId: sara.id });

    const about = (...kinds: string[]) => kinds.map((kind) => ({ kind, jobId: job.id }));
    await expect.poll(() => marcoHears.alerts).toEqual(about('assigned', 'moved', 'cancelled'));
    await expect.poll(() => saraHears.alerts).toEqual(about('assigned'));
    expect(strangerHears).toMatchObject({ alerts: [], changes: [] });
  });

  test('brings other edits to the driver without an alert', async () => {
    const { driver, addAssignedJob, editJob } = await officeServer.newCompany();
    const { alerts, changes } = await listenAs(driver);
    await editJob(await addAssignedJob(), { notes: 'Exit 7' });

    await expect.poll(() => changes.filter((topics) => topics.includes('jobs'))).toHaveLength(2);
    expect(alerts).toMatchObject([{ kind: 'assigned' }]);
  });

  test('comes back after being cut, and has everything fetched again', async () => {
    const { driver, addAssignedJob } = await officeServer.newCompany();
    const { socket, alerts, changes } = await listenAs(driver);
    socket.terminate();
    await expect.poll(() => changes).toEqual([topic.options]);

    await addAssignedJob();
    await expect.poll(() => alerts).toHaveLength(1);
  });

  test('is replaced when it misses two heartbeats', async () => {
    const { driver } = await officeServer.newCompany();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    const { socket } = await listenAs(driver);

    vi.advanceTimersByTime(2 * HEARTBEAT_MS - 1);
    expect(sockets.at(-1)).toBe(socket);
    vi.advanceTimersByTime(1);
    expect(sockets.at(-1)).not.toBe(socket);
  });

  describe('on a return to the app', () => {
    async function connectDriver() {
      const { driver } = await officeServer.newCompany();
      vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], shouldClearNativeTimers: true });
      const connection = await listenAs(driver);
      return { ...connection, returnToApp: () => connection.gateway.register(driver.token) };
    }

    test('has everything fetched again at once', async () => {
      const { changes, returnToApp } = await connectDriver();
      returnToApp();
      expect(changes).toEqual([topic.options]);
    });

    test('is kept if it answers the probe', async () => {
      const { socket, returnToApp } = await connectDriver();
      returnToApp();
      await once(socket, 'message');
      vi.advanceTimersByTime(PROBE_TIMEOUT_MS);
      expect(sockets.at(-1)).toBe(socket);
    });

    test('is replaced if the probe times out', async () => {
      const { socket, returnToApp } = await connectDriver();
      returnToApp();
      vi.advanceTimersByTime(PROBE_TIMEOUT_MS);
      expect(sockets.at(-1)).not.toBe(socket);
    });

    test('is replaced at once if it missed a heartbeat while timers were suspended', async () => {
      const { socket, returnToApp } = await connectDriver();
      vi.setSystemTime(Date.now() + 2 * HEARTBEAT_MS);
      returnToApp();
      expect(sockets.at(-1)).not.toBe(socket);
    });
  });

  test('has everything fetched again after the server lost its database', async () => {
    const { changes } = await listenAs((await officeServer.newCompany()).driver);
    await officeServer.db.run(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen announcements'`);
    await expect.poll(() => changes).toEqual([topic.options]);
  });

  test('is closed when its member is disabled', async () => {
    const { owner, driver } = await officeServer.newCompany();
    const { closeCode } = await listenAs(driver);
    await owner.call(disableMember, { params: driver, body: {} });
    expect(await closeCode).toBe(SESSION_ENDED);
  });

  test('is closed to a token that is no session’s', async () => {
    expect(await (await listenAs({ token: 'expired' })).closeCode).toBe(SESSION_ENDED);
  });
});

describe('the inbox', () => {
  /** A phone whose storage outlives each launch. */
  function phoneOf(member: TestMember) {
    const phone = { disk: memoryStorage(), hasSignal: true, announced: [] as string[] };
    const api = createApi({
      serverUrl: driverServer.url,
      token: async () => (phone.hasSignal ? member.token : Promise.reject(new Error('No signal'))),
      language: () => 'en',
      onContact: () => undefined,
      onSessionLost: () => undefined,
    });
    const windows = singleWindow();

    async function launch() {
      const inbox = createAlertInbox({
        api,
        windows,
        storage: memberStorage(phone.disk, driverServer.url, member.caller),
        onArrival: (alerts) => phone.announced.push(...alerts.map(({ kind }) => kind)),
      });
      await inbox.sync();
      return inbox;
    }
    return Object.assign(phone, { launch });
  }

  test('announces each alert once, across syncs, launches and tabs', async () => {
    const { driver, addAssignedJob, editJob } = await officeServer.newCompany();
    const phone = phoneOf(driver);
    const job = await addAssignedJob();
    const tabs = await Promise.all([phone.launch(), phone.launch()]);

    await editJob(job, { pickupAddress: 'Linate Airport' });
    await editJob(job, { driverId: null });
    await Promise.all([...tabs, ...tabs].map((tab) => tab.sync()));
    await phone.launch();
    expect(phone.announced).toEqual(['assigned', 'moved', 'cancelled']);
  });

  test('opens offline, and sends a read made there after a restart', async () => {
    const { owner, driver, addAssignedJob } = await officeServer.newCompany();
    const phone = phoneOf(driver);
    const job = await addAssignedJob();
    await phone.launch();

    phone.hasSignal = false;
    await (await phone.launch()).markSeen(() => true);
    expect((await phone.launch()).getState().alerts).toMatchObject([{ jobId: job.id, readAt: expect.any(String) }]);
    expect(await owner.call(getJob, { params: job })).toMatchObject({ alertUnseen: true });

    phone.hasSignal = true;
    await phone.launch();
    expect(await owner.call(getJob, { params: job })).toMatchObject({ alertUnseen: false });
  });

  test('announces an alert and sends its read on a full disk', async () => {
    const { owner, driver, addAssignedJob } = await officeServer.newCompany();
    const phone = phoneOf(driver);
    phone.disk.write = () => Promise.reject(new Error('Disk full'));
    const job = await addAssignedJob();

    await (await phone.launch()).markSeen(() => true);
    expect(phone.announced).toEqual(['assigned']);
    expect(await owner.call(getJob, { params: job })).toMatchObject({ alertUnseen: false });
  });

  test('matches the server’s whole list after fetching only changes', async () => {
    const { driver, addAssignedJob } = await officeServer.newCompany();
    const inbox = await phoneOf(driver).launch();
    for (let index = 0; index < 3; index++) {
      await (await phoneOf(driver).launch()).markSeen(() => true);
      await addAssignedJob();
      await inbox.sync();
    }
    expect(inbox.getState().alerts).toEqual((await driver.call(listAlerts)).items);
  });

  test('remembers the time that the driver last knew through several moves', async () => {
    const { driver, addAssignedJob, editJob } = await officeServer.newCompany();
    const job = await addAssignedJob({ pickupAt: '2044-01-14T14:30' });
    await editJob(job, { pickupAt: '2044-01-14T15:00' });
    await editJob(job, { pickupAt: '2044-01-14T15:15' });
    const inbox = await phoneOf(driver).launch();
    expect(unseenMove(inbox.getState().alerts, job.id)).toEqual({ previousPickupAt: job.pickupAt });

    await editJob(job, { pickupAt: job.pickupAt });
    await inbox.sync();
    expect(unseenMove(inbox.getState().alerts, job.id)).toEqual({ previousPickupAt: null });

    await inbox.markSeen(() => true);
    expect(unseenMove(inbox.getState().alerts, job.id)).toBeNull();
  });
});
