import { raw } from 'sql-template-tag';
import { describe, expect, test } from 'vitest';

import { apiCaller } from '@berlina/dev/server/api-caller';

import { openSession } from '../../src/accounts/sessions';
import { sql } from '../../src/core/database';
import { startTestServer } from '../test-server';
import { type Area, PRICE_CENTS, PRIVATE } from './sample';

// These change by themselves, whoever calls.
const SELF_CHANGING_TABLES = ['outgoing_mail', 'sessions'];
const OFFICE_ONLY = new RegExp(
  `\\b${PRICE_CENTS}\\b|priceCents|CostCents|FeeCents|invoiceId|officeNotes|taxCode|billingAddress`,
);

const berlina = await startTestServer();
const areas = Object.values(import.meta.glob<Area>('./areas/*.ts', { eager: true, import: 'area' }));
const walks = await Promise.all(
  areas.map(async (area) => {
    const company = await berlina.newCompany();
    const samples = (await area.samples?.(company, berlina)) ?? [];
    return samples.map((call) => ({ ...call, company, route: `${call.endpoint.method} /api${call.endpoint.url}` }));
  }),
).then((byArea) => byArea.flat());

/** Every row of the company, less the intruder's own. */
async function rowsOf(companyId: string, intruderId: string) {
  const owned = await berlina.db.all<{ table: string; column: string }>(sql`
    select table_name as table, column_name as column from information_schema.columns
    where table_schema = 'public' and table_name <> all(${SELF_CHANGING_TABLES})
      and (column_name = 'company_id' or (table_name, column_name) = ('companies', 'id'))`);
  const everyRow = owned
    .map(({ table, column }) => `select ${column} as owner, t::text as row from ${table} t`)
    .join(' union all ');
  return berlina.db.all(sql`
    select row from (${raw(everyRow)}) rows where owner = ${companyId} and strpos(row, ${intruderId}) = 0 order by row`);
}

test('every route is either walked here or known to be public', () => {
  const known = new Set([...walks.map(({ route }) => route), ...areas.flatMap((area) => area.publicRoutes ?? [])]);
  expect([...new Set(berlina.routes)].sort()).toEqual([...known].sort());
});

describe.each(walks)('$route', ({ endpoint, input, company }) => {
  async function intrudeAs(intruder: typeof company.owner) {
    const before = await rowsOf(company.id, intruder.id);
    const response = await intruder.send(endpoint, input);
    const reply = await response.text();

    expect(response.status, reply).toBeOneOf([200, 403, 404, 409, 422]);
    expect(reply.toLowerCase()).not.toContain(PRIVATE.toLowerCase());
    expect(reply).not.toContain(company.driver.id);
    expect(await rowsOf(company.id, intruder.id)).toEqual(before);
    return response;
  }

  test('turns away a signed-out caller', async () => {
    expect(await berlina.visitor.refusal(endpoint, input)).toMatchObject({ status: 401, code: 'signed_out' });
  });

  test('shows and changes nothing for the owner of another company', async () => {
    await intrudeAs((await berlina.newCompany()).owner);
  });

  test('shows and changes nothing for another driver', async () => {
    const { status } = await intrudeAs(await company.addMember());
    if (endpoint.config.access !== 'member') expect(status).toBe(403);
  });

  test('tells the job’s own driver no price', async () => {
    const driver = apiCaller(berlina.url, await openSession(berlina.db, company.driver.caller));
    expect(await (await driver.send(endpoint, input)).text()).not.toMatch(OFFICE_ONLY);
  });
});
