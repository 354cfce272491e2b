import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { DEMO_PASSWORD } from '@berlina/dev/logins';
import { deleteAccount, getMembership, listMembers, signIn, updateProfile } from '@berlina/domain/accounts/endpoints';
import {
  acceptInvite,
  createInviteLink,
  inviteMember,
  previewInvite,
  resendInvite,
  revokeInvite,
} from '@berlina/domain/accounts/invites';
import { disableMember, enableMember, listUpcomingJobs, updateMember } from '@berlina/domain/accounts/team';
import { LIVE_URL, SESSION_ENDED } from '@berlina/domain/core/live';
import { getJob } from '@berlina/domain/jobs/endpoints';

import { readMail } from '../../test/mailbox';
import type { TestMember } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();
const { visitor, db } = berlina;

const at = ({ id }: { id: string }) => ({ params: { id } });
const accept = (token: string) => ({ body: { token, password: 'eight or more' } });
const proof = { body: { password: DEMO_PASSWORD } };
const listed = async (viewer: TestMember, { id }: { id: string }) =>
  (await viewer.call(listMembers)).items.find((member) => member.id === id);

async function invite(by: TestMember, role = 'driver', email = `${randomUUID()}@example.test`) {
  const member = await by.call(inviteMember, { body: { name: 'Luca Greco', email, role } });
  return { ...member, token: (await readMail(berlina.mail, email)).token };
}

describe('an invite', () => {
  test('names the company, and works once by either of its links', async () => {
    const { owner } = await berlina.newCompany();
    const invited = await invite(owner);
    const shared = (await owner.call(createInviteLink, at(invited))).url.split('/').at(-1);
    expect(await visitor.call(previewInvite, accept(shared))).toMatchObject({
      companyName: 'Autoservizi Brera S.r.l.',
    });
    expect(await visitor.refusal(acceptInvite, { body: { token: shared, password: 'seven77' } })).toMatchObject({
      fields: { password: 'password_too_short' },
    });

    const replies = await Promise.all(
      [invited.token, shared, shared].map((token) => visitor.send(acceptInvite, accept(token))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
    expect(await visitor.refusal(previewInvite, accept(shared))).toMatchObject({ code: 'invite_used' });
    expect(await listed(owner, invited)).toMatchObject({ status: 'active', invite: null });
  });

  test('expires after 7 days and can be sent again', async () => {
    const { owner } = await berlina.newCompany();
    const invited = await invite(owner);
    await db.run(sql`update invites set expires_at = expires_at - interval '7 days' where member_id = ${invited.id}`);
    expect(await visitor.refusal(acceptInvite, accept(invited.token))).toMatchObject({ code: 'invite_expired' });
    expect(await listed(owner, invited)).toMatchObject({ invite: 'expired' });

    await owner.call(resendInvite, at(invited));
    const { token } = await readMail(berlina.mail, invited.email, 2);
    expect((await visitor.call(acceptInvite, accept(token))).member).toMatchObject({
      id: invited.id,
      status: 'active',
    });
  });

  test('shows when its mail was refused', async () => {
    const { owner } = await berlina.newCompany();
    const invited = await owner.call(inviteMember, {
      body: { name: 'Luca', email: 'luca@undeliverable.test', role: 'driver' },
    });
    await expect.poll(() => listed(owner, invited)).toMatchObject({ invite: 'undelivered' });
  });

  test('once revoked, frees its jobs and its address', async () => {
    const { owner, addAssignedJob } = await berlina.newCompany();
    const invited = await invite(owner);
    const job = await addAssignedJob({ driverId: invited.id });
    expect(await owner.refusal(inviteMember, { body: invited })).toMatchObject({ fields: { email: 'member_exists' } });

    await owner.call(revokeInvite, at(invited));
    expect(await visitor.refusal(acceptInvite, accept(invited.token))).toMatchObject({ code: 'invite_unknown' });
    expect(await owner.call(getJob, at(job))).toMatchObject({ status: 'unassigned', driverId: null });
    expect(await listed(owner, invited)).toBeUndefined();
    await owner.call(inviteMember, { body: invited });
  });

  test('never gives a link that opens more than a driver’s account', async () => {
    const { owner } = await berlina.newCompany();
    expect(await owner.refusal(createInviteLink, at(await invite(owner, 'office')))).toMatchObject({ status: 403 });
    const driver = await invite(owner);
    expect(await owner.refusal(updateMember, { ...at(driver), body: { ...driver, role: 'owner' } })).toMatchObject({
      code: 'member_not_joined',
    });
  });
});

describe('disabling', () => {
  test('refuses the next call and closes the open socket, until the member is enabled and signs in', async () => {
    const { owner, driver } = await berlina.newCompany();
    const socket = new WebSocket(`${berlina.url.replace('http', 'ws')}/api${LIVE_URL}`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: driver.token }));
    await once(socket, 'message');

    const [[closeCode]] = await Promise.all([
      once(socket, 'close'),
      owner.call(disableMember, { ...at(driver), body: {} }),
    ]);
    expect(closeCode).toBe(SESSION_ENDED);
    expect(await driver.refusal(getMembership)).toMatchObject({ status: 403, message: 'Your access has been removed' });

    await owner.call(enableMember, at(driver));
    expect(await driver.refusal(getMembership)).toMatchObject({ status: 401 });
    await visitor.call(signIn, { body: { email: driver.email, password: DEMO_PASSWORD } });
  });

  test.each([
    [true, 'unassigned'],
    [false, 'assigned'],
  ])('with unassignJobs %s leaves upcoming jobs %s and closed ones alone', async (unassignJobs, status) => {
    const { owner, driver, addAssignedJob, addClosedJob } = await berlina.newCompany();
    const closed = await addClosedJob();
    const upcoming = await addAssignedJob();
    expect((await owner.call(listUpcomingJobs, at(driver))).items).toMatchObject([{ id: upcoming.id }]);

    await owner.call(disableMember, { ...at(driver), body: { unassignJobs } });
    expect(await owner.call(getJob, at(upcoming))).toMatchObject({ status, vehicleId: upcoming.vehicleId });
    expect(await owner.call(getJob, at(closed))).toMatchObject({ status: 'closed', driverId: driver.id });
  });
});

describe('roles', () => {
  test('the office manages drivers and nobody else', async () => {
    const { owner, driver, addMember } = await berlina.newCompany();
    const office = await addMember({ role: 'office' });
    const invitedOwner = await invite(owner, 'owner');
    const refusals = await Promise.all([
      office.refusal(inviteMember, { body: { name: 'Eva', email: 'eva@example.test', role: 'office' } }),
      office.refusal(updateMember, { ...at(office), body: { ...office, role: 'owner' } }),
      office.refusal(updateMember, { ...at(driver), body: { ...driver, role: 'office' } }),
      office.refusal(disableMember, { ...at(owner), body: {} }),
      office.refusal(revokeInvite, at(invitedOwner)),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);

    await office.call(updateMember, { ...at(driver), body: { ...driver, phone: '335 555 0199' } });
    expect(await listed(office, driver)).toMatchObject({ role: 'driver', phone: '+393355550199' });
  });

  test('the last owner can’t step down, be disabled or delete their account', async () => {
    const { owner } = await berlina.newCompany();
    await invite(owner, 'owner');
    const refusals = await Promise.all([
      owner.refusal(updateMember, { ...at(owner), body: { ...owner, role: 'office' } }),
      owner.refusal(disableMember, { ...at(owner), body: {} }),
      owner.refusal(deleteAccount, proof),
    ]);
    expect(refusals.map(({ code }) => code)).toEqual(['last_owner', 'last_owner', 'last_owner']);
  });

  test('owners who disable each other at once leave one', async () => {
    const { id, owner, addMember } = await berlina.newCompany();
    const partner = await addMember({ role: 'owner' });
    await Promise.all([
      owner.send(disableMember, { ...at(partner), body: {} }),
      partner.send(disableMember, { ...at(owner), body: {} }),
    ]);
    expect(
      await db.all(sql`select from members where company_id = ${id} and role = 'owner' and status = 'active'`),
    ).toHaveLength(1);
  });
});

test('deleting an account leaves only its name, on the company’s past jobs', async () => {
  const { owner, driver, addAssignedJob, addClosedJob } = await berlina.newCompany();
  await driver.call(updateProfile, { body: { name: 'Marco A. Conti', phone: '335 555 0100' } });
  const closed = await addClosedJob();
  const upcoming = await addAssignedJob();
  expect(await driver.refusal(deleteAccount, { body: { password: 'wrong' } })).toMatchObject({
    code: 'password_incorrect',
  });

  await driver.call(deleteAccount, proof);
  expect(await driver.refusal(getMembership)).toMatchObject({ status: 401 });
  expect(await db.one(sql`select email, phone, password_hash from members where id = ${driver.id}`)).toEqual({
    email: null,
    phone: null,
    passwordHash: null,
  });
  expect(await owner.call(getJob, at(closed))).toMatchObject({
    status: 'closed',
    driverName: 'Marco A. Conti',
    endKm: 48_317,
  });
  expect(await owner.call(getJob, at(upcoming))).toMatchObject({ status: 'unassigned' });
  expect(await owner.refusal(enableMember, at(driver))).toMatchObject({ status: 404 });
});
