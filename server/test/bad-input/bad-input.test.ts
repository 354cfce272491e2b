import { inspect } from 'node:util';
import type { LightMyRequestResponse } from 'fastify';
import { join, raw } from 'sql-template-tag';
import { describe, expect, test } from 'vitest';

import { isProblemCode } from '@berlina/domain/core/problem';
import { connectMailbox } from '@berlina/domain/requests/endpoints';

import { sql } from '../../src/core/database';
import type { Area } from '../access/sample';
import { startTestServer } from '../test-server';
import { type BadCall, badCallsFrom, routeOf, type Target } from './bad-calls';
import { type IdsFor, UNKNOWN_ID } from './odd-values';
import { pageSample, publicSamples } from './public-samples';
import { undoingServer } from './undoing-server';

const berlina = await startTestServer();
const areas = Object.values(import.meta.glob<Area>('../access/areas/*.ts', { eager: true, import: 'area' }));
const sampled = await Promise.all(
  [publicSamples, ...areas.flatMap(({ samples }) => samples ?? [])].map(async (samplesOf) => {
    const company = await berlina.newCompany();
    return (await samplesOf(company, berlina)).map((target) => ({ target, company, route: routeOf(target) }));
  }),
).then((byArea) => byArea.flat());
const unsampled = [...new Set(berlina.routes)].filter((route) => !sampled.some((walk) => walk.route === route));
const walks = [...sampled, ...unsampled.map((route) => ({ ...sampled[0], target: pageSample(route), route }))];

const tables = await berlina.db.all<{ name: string }>(sql`
  select table_name as name from information_schema.columns
  where table_schema = 'public' and column_name in ('id', 'company_id') and data_type = 'uuid'
  group by 1 having count(*) = 2`);
const everyRow = tables.map(({ name }) => sql`select ${name} as kind, id, company_id from ${raw(name)}`);
const rows = await berlina.db.all<{ kind: string; id: string; companyId: string }>(join(everyRow, ' union all '));

/** Another company's row of the same kind. Where the sample doesn't show the kind, one of each, and of its own too. */
function idsFor(companyId: string): IdsFor {
  const oneOfEach = (among: typeof rows) => new Map(among.map(({ kind, id }) => [kind, id]));
  const own = oneOfEach(rows.filter((row) => row.companyId === companyId));
  const foreign = oneOfEach(rows.filter((row) => row.companyId !== companyId));
  return (current) => {
    const kind = rows.find(({ id }) => id === current)?.kind;
    return kind ? [foreign.get(kind) ?? UNKNOWN_ID] : [...foreign.values(), ...own.values()];
  };
}

/** A host or port that passed for one would have the server look it up or call it. */
function leadsElsewhere({ endpoint }: Target, { field, odd }: BadCall): boolean {
  const { shape } = connectMailbox.schema.body;
  const isMoved = (name: 'host' | 'port') => field === `body.${name}` && shape[name].safeParse(odd).success;
  return endpoint === connectMailbox && (isMoved('host') || isMoved('port'));
}

function isClear({ statusCode, headers, json }: LightMyRequestResponse): boolean {
  if (statusCode >= 500) return false;
  if (statusCode < 400 || statusCode === 404) return true;
  return String(headers['content-type']).startsWith('text/html') || isProblemCode(json().error?.code);
}

test('every route that takes input has a well-formed sample to start from', () => {
  expect(unsampled.filter((route) => /^(POST|PUT|DELETE)|^GET .*:/.test(route))).toEqual([]);
});

describe('bad input gets a clear refusal or a success, and reaches no other company’s row', () => {
  const withUndoing = undoingServer(berlina.parts);

  test.each(walks)('$route', async ({ target, company }) => {
    const { token } = target.endpoint.config.access === 'member' ? company.driver : company.owner;
    const faults: string[] = [];

    await withUndoing(async (attempt) => {
      for await (const call of badCallsFrom(target, idsFor(company.id))) {
        if (leadsElsewhere(target, call)) continue;
        const { field, odd, request } = call;
        const reply = await attempt({ ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } });
        // The caller makes up an action's id, and is told it back.
        const isForeign =
          field !== 'body.actionId' && rows.some((row) => row.id === odd && row.companyId !== company.id);
        if (isClear(reply) && !(isForeign && reply.body.includes(odd))) continue;
        faults.push(
          `${field} = ${inspect(odd, { maxStringLength: 60 })}: ${reply.statusCode} ${reply.body.slice(0, 80)}`,
        );
      }
    });
    expect(faults).toEqual([]);
  });
});
