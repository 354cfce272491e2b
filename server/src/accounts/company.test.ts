import { randomBytes } from 'node:crypto';
import { basename } from 'node:path';
import JSZip from 'jszip';
import { PNG } from 'pngjs';
import { raw } from 'sql-template-tag';
import { describe, expect, test } from 'vitest';

import { DEMO_PASSWORD, demoLogins } from '@berlina/dev/logins';
import { seedIfEmpty } from '@berlina/dev/seed/seed';
import { apiCaller } from '@berlina/dev/server/api-caller';
import {
  deleteCompany,
  exportCompany,
  getLogo,
  MAX_LOGO_BYTES,
  removeLogo,
  updateCompany,
  uploadLogo,
} from '@berlina/domain/accounts/company';
import { getMembership, signIn } from '@berlina/domain/accounts/endpoints';
import { issueInvoice } from '@berlina/domain/billing/invoice-endpoints';
import { sendLocations } from '@berlina/domain/driving/endpoints';

import { tinyPng } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();
const { db } = berlina;
await seedIfEmpty(berlina);

const asPng = (bytes: Buffer) => ({ raw: new Blob([bytes], { type: 'image/png' }) });

/** How many rows the company has in each table, leaving out those with none. */
async function rowCounts(companyId: string) {
  const tables = await db.all<{ name: string }>(sql`
    select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'`);
  const everyRow = tables.map(({ name }) => `select '${name}' as name, company_id from ${name}`).join(' union all ');
  const counts = await db.all(
    sql`select name, count(*) from (${raw(everyRow)}) rows where company_id = ${companyId} group by 1`,
  );
  return Object.fromEntries(counts.map(({ name, count }) => [name, count]));
}

test('turning tracking off deletes the stored positions and takes no more', async () => {
  const { id, owner, driver, addAssignedJob } = await berlina.newCompany();
  const ping = { body: { jobId: (await addAssignedJob()).id, lat: 45.46, lng: 9.19, at: new Date().toISOString() } };
  await driver.call(sendLocations, ping);
  expect(await rowCounts(id)).toHaveProperty('location_pings');

  await owner.call(updateCompany, { body: { ...owner.caller.company, trackingEnabled: false } });
  await driver.call(sendLocations, ping);
  expect(await rowCounts(id)).not.toHaveProperty('location_pings');
});

test('only an owner changes the company, and every member then sees it', async () => {
  const { owner, addMember } = await berlina.newCompany();
  const office = await addMember({ role: 'office' });
  const body = { ...owner.caller.company, timeZone: 'Europe/London', currency: 'GBP' };
  expect(await office.refusal(updateCompany, { body })).toMatchObject({ status: 403 });
  expect(await office.refusal(exportCompany)).toMatchObject({ status: 403 });
  expect(await office.refusal(deleteCompany, { body: { password: DEMO_PASSWORD } })).toMatchObject({ status: 403 });

  await owner.call(updateCompany, { body });
  expect((await office.call(getMembership)).company).toEqual(body);
});

test('flattens a transparent logo onto white', async () => {
  const { owner } = await berlina.newCompany();
  const transparentPng = PNG.sync.write(new PNG({ width: 1, height: 1 }));

  await owner.call(uploadLogo, asPng(transparentPng));

  const { dataUrl } = await owner.call(getLogo);
  const storedPng = PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
  expect(storedPng).toMatchObject({ alpha: false, data: Buffer.from([255, 255, 255, 255]) });
});

test('keeps a logo, and refuses one that is damaged or too large', async () => {
  const { owner } = await berlina.newCompany();
  const wide = Buffer.from(tinyPng);
  wide.writeUInt32BE(30_000, 16);
  expect(await owner.refusal(uploadLogo, asPng(tinyPng.subarray(0, 45)))).toMatchObject({ code: 'not_a_picture' });
  const twoHeaders = Buffer.concat([tinyPng.subarray(0, 33), tinyPng.subarray(8)]);
  expect(await owner.refusal(uploadLogo, asPng(twoHeaders))).toMatchObject({ code: 'not_a_picture' });
  expect(await owner.refusal(uploadLogo, asPng(wide))).toMatchObject({ code: 'logo_too_large' });
  expect(await owner.refusal(uploadLogo, asPng(Buffer.alloc(MAX_LOGO_BYTES + 1)))).toMatchObject({ status: 413 });

  await owner.call(uploadLogo, asPng(tinyPng));
  expect((await owner.call(getLogo)).dataUrl).toMatch(/^data:image\/png;base64,iVBOR/);
  await owner.call(removeLogo);
  expect(await owner.call(getLogo)).toEqual({ dataUrl: null });
});

test('an export that is abandoned lets go of its transaction', async () => {
  const { id, owner } = await berlina.newCompany();
  await db.run(sql`insert into company_logos values (${id}, 'image/png', ${randomBytes(12_000_000)})`);
  const exporting = () =>
    db.all(sql`select from pg_stat_activity where datname = current_database() and query like 'fetch %'`);

  const download = await owner.send(exportCompany);
  await expect.poll(exporting).toHaveLength(1);
  await download.body.cancel();
  await expect.poll(exporting).toHaveLength(0);
});

test('an export nests the invoices of an earlier year in a ZIP of their own', async () => {
  const { owner, addClosedJob } = await berlina.newCompany();
  const job = await addClosedJob({ priceCents: 10_000 });
  await owner.call(issueInvoice, { body: { clientId: job.clientId, jobIds: [job.id], issueDate: '2020-12-31' } });

  const zip = await JSZip.loadAsync(await (await owner.send(exportCompany)).arrayBuffer());
  const nestedZip = await JSZip.loadAsync(await zip.file('invoices-2020.zip').async('nodebuffer'));

  expect(zip.file(/\.pdf$/)).toHaveLength(0);
  expect(nestedZip.file(/\.pdf$/)).toHaveLength(1);
});

describe('the demo company, which has rows from every area,', async () => {
  const { token, company } = await berlina.visitor.call(signIn, {
    body: { email: demoLogins.owner, password: DEMO_PASSWORD },
  });
  const owner = apiCaller(berlina.url, token);

  test('exports each of its rows and files, and no secret', async () => {
    await owner.call(uploadLogo, asPng(tinyPng));
    const zip = await JSZip.loadAsync(await (await owner.send(exportCompany)).arrayBuffer());
    const files = await Promise.all(
      zip.file(/\.json$/).map(async (file) => [basename(file.name, '.json'), JSON.parse(await file.async('string'))]),
    );

    // Chores add mail at any moment.
    const { sessions, invites, outgoing_mail, ...exported } = await rowCounts(company.id);
    expect(Object.fromEntries(files.map(([name, rows]) => [name, rows.length]))).toMatchObject({
      ...exported,
      companies: 1,
    });
    expect(zip.file(/sessions|invites/)).toEqual([]);
    expect(zip.file(/\.pdf$/)).toHaveLength(Object.fromEntries(files).invoices.filter(({ number }) => number).length);
    expect(zip.file(/^company_logos\/.+\.png$/)).toHaveLength(1);
    expect(JSON.stringify(files)).not.toMatch(/argon2|password|\\\\x[0-9a-f]{16}|Navigli S\.r\.l/);
  });

  test('is deleted whole once its owner gives their password, and no other company is touched', async () => {
    const neighbour = await berlina.newCompany();
    await neighbour.addClosedJob();
    const before = await rowCounts(neighbour.id);
    expect(await owner.refusal(deleteCompany, { body: { password: 'wrong' } })).toMatchObject({ status: 422 });

    await owner.call(deleteCompany, { body: { password: DEMO_PASSWORD } });
    expect(await rowCounts(company.id)).toEqual({});
    expect(await rowCounts(neighbour.id)).toEqual(before);
    expect(await owner.refusal(getMembership)).toMatchObject({ status: 401 });
  });
});
