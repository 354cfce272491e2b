import { describe, expect, test } from 'vitest';

import { getInvoice, issueInvoice } from '@berlina/domain/billing/invoice-endpoints';
import { shiftDay } from '@berlina/domain/core/time';
import { addExpense } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob } from '@berlina/domain/jobs/endpoints';
import { listBusyVehicles, listJobsOf, listMonthsOf } from '@berlina/domain/registries/activity';
import {
  clients,
  countEntries,
  listCategories,
  mergeInto,
  passengers,
  registries,
  suppliers,
  vehicles,
} from '@berlina/domain/registries/endpoints';
import { getKeptEntries } from '@berlina/domain/registries/kept-entries';
import { searchOffline } from '@berlina/domain/registries/offline-search';
import { titleOf } from '@berlina/domain/registries/schemas';

import { tap } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();
const titlesIn = ({ items }) => items.map(titleOf);
const idsIn = ({ items }) => items.map(({ id }) => id);

describe('saving', () => {
  test('reads phones by the company’s country and tidies tax ids', async () => {
    const typed = { phone: '347 555.0118', vatNumber: 'it 0451 2360 159', taxCode: 'rssmra85t10a562s' };
    expect(await (await berlina.newCompany()).addClient(typed)).toMatchObject({
      phone: '+393475550118',
      vatNumber: '04512360159',
      taxCode: 'RSSMRA85T10A562S',
    });
    const british = await berlina.newCompany({ country: 'GB' });
    expect(await british.addClient({ phone: '07700 900412', vatNumber: 'IT04512360159' })).toMatchObject({
      phone: '+447700900412',
      vatNumber: 'IT04512360159',
    });
  });

  test.each([
    [{ vatNumber: '04512360158' }, { vatNumber: 'vat_number_invalid' }],
    [{ taxCode: 'RSSMRA85T10A562T' }, { taxCode: 'tax_code_invalid' }],
    [{ taxCode: 'RSSMRA85T10A56S' }, { taxCode: 'tax_code_invalid' }],
    [{ phone: '12' }, { phone: 'phone_invalid' }],
    [{ name: ' ' }, { name: 'required' }],
  ])('refuses %o under its field', async (typed, fields) => {
    const { owner } = await berlina.newCompany();
    expect(await owner.refusal(clients.create, { body: { name: 'Rossi', ...typed } })).toMatchObject({
      status: 422,
      fields,
    });
  });

  test('accepts foreign tax ids', async () => {
    const { addClient } = await berlina.newCompany();
    expect(await addClient({ vatNumber: 'CHE-123.456.789', taxCode: '12345678Z' })).toMatchObject({
      vatNumber: 'CHE123456789',
    });
    expect(await addClient({ vatNumber: '811234567', country: 'DE' })).toMatchObject({ vatNumber: '811234567' });
  });

  test('takes a billing address in parts or on one line', async () => {
    const { owner, addClient } = await berlina.newCompany();
    const billingAddress = 'Via Manzoni 29, 20121 Milano MI';
    const client = await addClient({ billingAddress });
    expect(client).toMatchObject({
      billingAddress,
      street: 'Via Manzoni 29',
      postcode: '20121',
      town: 'Milano',
      province: 'MI',
    });

    const moved = await owner.call(clients.update, { params: client, body: { ...client, street: 'Via Larga 8' } });
    expect(moved.billingAddress).toBe('Via Larga 8, 20121 Milano MI');
    const abroad = await owner.call(clients.update, {
      params: client,
      body: { ...moved, billingAddress: '1 Mill Lane, Bath' },
    });
    expect(abroad).toMatchObject({ billingAddress: '1 Mill Lane, Bath', town: null });
  });

  test('tells the second of two editors, and keeps the first one’s change', async () => {
    const { owner, addClient } = await berlina.newCompany();
    const client = await addClient();
    await owner.call(clients.update, { params: client, body: { ...client, notes: 'First' } });
    const second = await owner.refusal(clients.update, { params: client, body: { ...client, notes: 'Second' } });
    expect(second).toMatchObject({ status: 409, code: 'stale_version' });
    expect((await owner.call(clients.get, { params: client })).notes).toBe('First');
  });

  test('keeps plates unique in a company, whatever the case and spacing', async () => {
    const { owner, addVehicle } = await berlina.newCompany();
    await addVehicle({ plate: 'AB123CD' });
    const body = { plate: 'ab 123-cd', seats: 4 };
    expect(await owner.refusal(vehicles.create, { body })).toMatchObject({ status: 422, code: 'plate_taken' });
    expect((await (await berlina.newCompany()).addVehicle(body)).plate).toBe('AB123CD');
  });

  test('takes the odometer from jobs, leaves it on an edit and lets it be corrected', async () => {
    const { owner, usualVehicle, addClosedJob } = await berlina.newCompany();
    const { id, plate } = await usualVehicle();
    await addClosedJob();
    const edit = (form) => owner.call(vehicles.update, { params: { id }, body: { plate, seats: 4, ...form } });
    expect((await edit({ model: 'BMW i7' })).odometerKm).toBe(48_317);
    expect((await edit({ odometerKm: 4_831 })).odometerKm).toBe(4_831);
  });

  test('suggests the categories in use, the most common first', async () => {
    const { owner } = await berlina.newCompany();
    for (const category of ['Car wash', 'Workshop', 'workshop', 'Workshop']) {
      await owner.call(suppliers.create, { body: { name: 'Officina', category } });
    }
    expect((await owner.call(listCategories)).suppliers).toEqual(['Workshop', 'Car wash']);
  });
});

describe('searching', async () => {
  const { owner, addClient, addVehicle } = await berlina.newCompany();
  await addClient({
    name: 'Studio Ferretti',
    vatNumber: '04512360159',
    email: 'segreteria@avvocati.test',
    town: 'Forlì',
  });
  await addClient({ name: 'Nicolò Dell’Acqua', phone: '339 555 0177' });
  await addClient({ name: 'Jürgen Aßmann', phone: '+44 7700 900412' });
  for (const name of ['Ambrosio Neri', 'Mario Rossi', 'Rosa Villa', 'Олена Ковальчук']) await addClient({ name });
  await addVehicle({ plate: 'AB123CD' });

  const searchOnServer = async (registry, q) => titlesIn(await owner.call(registries[registry].list, { query: { q } }));
  const cachedEntries = await owner.call(getKeptEntries);
  const searchOnDevice = async (registry, q) => searchOffline(cachedEntries[registry], q).map(titleOf);

  describe.each([
    ['online', searchOnServer],
    ['offline', searchOnDevice],
  ])('%s', (_mode, searchTitles) => {
    test.each([
      ['nicolo', ['Nicolò Dell’Acqua']],
      ['DELLACQUA nico', ['Nicolò Dell’Acqua']],
      ['0177', ['Nicolò Dell’Acqua']],
      ['0039 339 5550177', ['Nicolò Dell’Acqua']],
      ['07700 900412', ['Jürgen Aßmann']],
      ['ferreti', ['Studio Ferretti']],
      ['sutdio ferrettti', ['Studio Ferretti']],
      ['fereti', []],
      ['IT04512360159', ['Studio Ferretti']],
      ['segreteria@avv', ['Studio Ferretti']],
      ['forli', ['Studio Ferretti']],
      ['олена', ['Олена Ковальчук']],
      ['ros', ['Rosa Villa', 'Mario Rossi', 'Ambrosio Neri']],
      ['rosi', ['Ambrosio Neri', 'Mario Rossi', 'Rosa Villa']],
      ['0178', []],
      ['%', []],
    ])('“%s” finds %j', async (q, names) => {
      expect(await searchTitles('clients', q)).toEqual(names);
    });

    test.each(['ab 123', 'mercedes', 'mercdes'])('“%s” finds the vehicle', async (q) => {
      expect(await searchTitles('vehicles', q)).toEqual(['AB123CD']);
    });
  });

  test('transliterates ß on the server', async () => {
    expect(await searchOnServer('clients', 'assmann')).toEqual(['Jürgen Aßmann']);
  });

  test.each(['', 'r'])('pages through “%s” in the order of one long page', async (q) => {
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.call(clients.list, { query: { q, limit: 2, cursor } });
      paged.push(...titlesIn(page));
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(titlesIn(await owner.call(clients.list, { query: { q } })));
  });

  test.each([
    [{ name: 'ROSSI Mario' }, ['Mario Rossi']],
    [{ name: 'Studio Ferreti S.r.l.' }, ['Studio Ferretti']],
    [{ name: 'Nico', phone: '3395550177' }, ['Nicolò Dell’Acqua']],
    [{ name: 'Avvocati', vatNumber: 'IT 04512360159' }, ['Studio Ferretti']],
    [{ name: 'Mario' }, []],
    [{ name: 'Maria Russi' }, []],
  ])('%o looks like %j', async (query, names) => {
    expect(titlesIn(await owner.call(clients.lookalikes, { query }))).toEqual(names);
  });

  test('lists a client’s passengers alone, or before the others', async () => {
    const company = await berlina.newCompany();
    const { id } = await company.usualClient();
    await company.owner.call(passengers.create, { body: { name: 'Anna Keller' } });
    await company.owner.call(passengers.create, { body: { name: 'Hiro Tanaka', clientId: id } });
    const list = async (query) => titlesIn(await company.owner.call(passengers.list, { query }));
    expect(await list({ clientId: id })).toEqual(['Hiro Tanaka']);
    expect(await list({ firstOfClientId: id })).toEqual(['Hiro Tanaka', 'Anna Keller']);
  });
});

describe('deleting', () => {
  test('deletes an entry that nothing refers to', async () => {
    const { owner, addVehicle } = await berlina.newCompany();
    const params = await addVehicle();
    expect(await owner.call(vehicles.foreseeRemoval, { params })).toEqual({ outcome: 'deleted' });
    expect(await owner.call(vehicles.remove, { params })).toEqual({ outcome: 'deleted' });
    expect((await owner.refusal(vehicles.get, { params })).status).toBe(404);
  });

  test('archives an entry with a job, which keeps it, until it is restored', async () => {
    const { owner, addJob } = await berlina.newCompany();
    const job = await addJob();
    const params = { id: job.clientId };
    expect(await owner.call(clients.remove, { params })).toEqual({ outcome: 'archived' });

    expect(idsIn(await owner.call(clients.list))).toEqual([]);
    expect(idsIn(await owner.call(clients.list, { query: { show: 'archived' } }))).toEqual([job.clientId]);
    expect((await owner.call(countEntries)).clients).toEqual({ current: 0, archived: 1 });
    expect((await owner.call(getJob, { params: job })).clientName).toBe('Studio Ferretti');

    await owner.call(clients.restore, { params });
    expect(idsIn(await owner.call(clients.list))).toEqual([job.clientId]);
  });

  test('would archive a client that only a passenger refers to', async () => {
    const { owner, addClient } = await berlina.newCompany();
    const params = await addClient();
    await owner.call(passengers.create, { body: { name: 'Anna Keller', clientId: params.id } });
    expect(await owner.call(clients.foreseeRemoval, { params })).toEqual({ outcome: 'archived' });
  });
});

describe('entry counts', () => {
  const getClientCounts = async (owner) => (await owner.call(countEntries)).clients;

  test('are kept per registry, and are zero for an empty one', async () => {
    const { owner, addClient, addVehicle } = await berlina.newCompany();
    await Promise.all([addClient(), addClient(), addClient(), addVehicle()]);
    expect(await owner.call(countEntries)).toEqual({
      clients: { current: 3, archived: 0 },
      passengers: { current: 0, archived: 0 },
      suppliers: { current: 0, archived: 0 },
      vehicles: { current: 1, archived: 0 },
    });
  });

  test.each([
    [['remove'], { current: 0, archived: 0 }],
    [['archive', 'archive'], { current: 0, archived: 1 }],
    [['archive', 'restore'], { current: 1, archived: 0 }],
    [['archive', 'remove'], { current: 0, archived: 0 }],
  ])('after %j are %j', async (operations, expected) => {
    const { owner, addClient } = await berlina.newCompany();
    const params = await addClient();
    for (const operation of operations) await owner.call(clients[operation], { params });
    expect(await getClientCounts(owner)).toEqual(expected);
  });

  test('include a write that commits during another transaction’s bulk insert, without blocking it', async () => {
    const { id, owner, addClient } = await berlina.newCompany();
    await addClient();
    await berlina.db.transaction(async (tx) => {
      await tx.run(sql`
        insert into clients (company_id, kind, name) select ${id}, 'person', 'Rossi' from generate_series(1, 10)`);
      await addClient();
      expect(await getClientCounts(owner)).toEqual({ current: 2, archived: 0 });
    });
    expect(await getClientCounts(owner)).toEqual({ current: 12, archived: 0 });
  });
});

describe('merging', () => {
  test('moves a client’s jobs and passengers, fills blanks and loses no detail', async () => {
    const { owner, addClient, addJob } = await berlina.newCompany();
    const kept = await addClient({ phone: '02 5550 1310', notes: 'Pays late' });
    const { id } = await addClient({ phone: '347 555 0118', email: 'info@ferretti.test', town: 'Milano' });
    const job = await addJob({ clientId: id });
    const passenger = await owner.call(passengers.create, { body: { name: 'Anna Keller', clientId: id } });

    expect(await owner.call(mergeInto('clients'), { params: kept, body: { duplicateId: id } })).toMatchObject({
      phone: '+390255501310',
      email: 'info@ferretti.test',
      billingAddress: 'Milano',
      notes: 'Pays late\n+393475550118',
    });
    expect((await owner.call(getJob, { params: job })).clientId).toBe(kept.id);
    expect((await owner.call(passengers.get, { params: passenger })).clientId).toBe(kept.id);
    expect(idsIn(await owner.call(clients.list))).toEqual([kept.id]);
  });

  test('files an issued invoice under the kept client, and leaves it as it was', async () => {
    const { owner, addClient, addClosedJob } = await berlina.newCompany();
    const { id, clientId } = await addClosedJob({ priceCents: 10_000 });
    const { number, buyer, lines, ...params } = await owner.call(issueInvoice, { body: { clientId, jobIds: [id] } });
    const kept = await addClient({ name: 'Ferretti & Partners' });

    await owner.call(mergeInto('clients'), { params: kept, body: { duplicateId: clientId } });
    expect(buyer.name).toBe('Studio Ferretti');
    expect(await owner.call(getInvoice, { params })).toMatchObject({ clientId: kept.id, number, buyer, lines });
  });

  test('leaves one passenger on a job that had both', async () => {
    const { owner, addJob } = await berlina.newCompany();
    const add = async (name) => (await owner.call(passengers.create, { body: { name } })).id;
    const [id, duplicateId] = [await add('Anna Keller'), await add('A. Keller')];
    const jobs = [await addJob({ passengerIds: [duplicateId, id] }), await addJob({ passengerIds: [duplicateId] })];

    await owner.call(mergeInto('passengers'), { params: { id }, body: { duplicateId } });
    for (const params of jobs) expect(await owner.call(getJob, { params })).toMatchObject({ passengerIds: [id] });
  });

  test('refuses the entry itself, and another company’s', async () => {
    const { owner, addClient } = await berlina.newCompany();
    const params = await addClient();
    const merge = ({ id }) => owner.refusal(mergeInto('clients'), { params, body: { duplicateId: id } });
    expect((await merge(params)).code).toBe('merge_with_itself');
    expect((await merge(await (await berlina.newCompany()).addClient())).status).toBe(404);
  });
});

describe('an entry’s jobs', () => {
  test('splits them into upcoming and past, and finds those that need more seats', async () => {
    const { owner, today, addAssignedJob, usualVehicle } = await berlina.newCompany();
    const on = async (days, passengerCount = 1) =>
      (await addAssignedJob({ pickupAt: `${shiftDay(today, days)}T12:00`, passengerCount })).id;
    const [older, old, soon, full] = [await on(-3), await on(-2), await on(0), await on(2, 4)];
    const params = await usualVehicle();
    const list = (query) => owner.call(listJobsOf('vehicles'), { params, query });

    expect(idsIn(await list({ when: 'upcoming' }))).toEqual([soon, full]);
    expect(idsIn(await list({ passengersOver: 3 }))).toEqual([full]);
    const firstPage = await list({ when: 'past', limit: 1 });
    expect(idsIn(firstPage)).toEqual([old]);
    expect(idsIn(await list({ when: 'past', cursor: firstPage.nextCursor }))).toEqual([older]);
    expect((await owner.call(listBusyVehicles)).items).toEqual([
      { vehicleId: params.id, onJob: false, nextPickupAt: expect.stringContaining(`${today}T12:00`) },
    ]);
  });

  test('sums a vehicle’s kilometres and expenses by the company’s months', async () => {
    const { owner, driver, addClosedJob } = await berlina.newCompany();
    const job = await addClosedJob({ pickupAt: '2026-06-01T00:30' });
    await driver.call(addExpense, { params: job, body: { ...tap(), type: 'fuel', amountCents: 4000 } });
    const { items } = await owner.call(listMonthsOf('vehicles'), {
      params: { id: job.vehicleId },
      query: { until: '2026-06' },
    });
    expect(items.slice(-2)).toEqual([
      { month: '2026-05', jobCount: 0, km: 0, costCents: 0 },
      { month: '2026-06', jobCount: 1, km: 107, costCents: 4000 },
    ]);
  });

  test('sums a supplier’s cost without cancelled jobs', async () => {
    const { owner, addJob } = await berlina.newCompany();
    const params = await owner.call(suppliers.create, { body: { name: 'Lario Limousine' } });
    const pass = (supplierCostCents) =>
      addJob({ supplierId: params.id, supplierCostCents, pickupAt: '2026-06-10T09:00' });
    await pass(9000);
    await owner.call(cancelJob, { params: await pass(5000), body: {} });
    const { items } = await owner.call(listMonthsOf('suppliers'), { params, query: { until: '2026-06' } });
    expect(items.at(-1)).toMatchObject({ jobCount: 1, costCents: 9000 });
  });

  test('shows a driver the passenger’s notes, and nothing of the client’s billing or notes', async () => {
    const { owner, driver, addClient, addAssignedJob } = await berlina.newCompany();
    const client = await addClient({ notes: 'Pays late', vatNumber: '04512360159' });
    const { id } = await owner.call(passengers.create, { body: { name: 'Anna Keller', notes: 'Child seat' } });
    const job = await driver.call(getJob, {
      params: await addAssignedJob({ clientId: client.id, passengerIds: [id] }),
    });

    expect(job.passengers).toMatchObject([{ notes: 'Child seat' }]);
    expect(JSON.stringify(job)).not.toMatch(/Pays late|04512360159/);
    expect((await driver.refusal(clients.get, { params: client })).status).toBe(403);
  });
});
