import { buffer } from 'node:stream/consumers';
import archiver from 'archiver';
import ExcelJS from 'exceljs';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { clients, registries, vehicles } from '@berlina/domain/registries/endpoints';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, transfersOf } from '@berlina/domain/registries/import';

import { startTestServer } from '../../../test/test-server';
import { sql } from '../../core/database';

const berlina = await startTestServer();
const onlooker = (await berlina.newCompany()).owner;

function upload(content) {
  const raw = new FormData();
  raw.append('file', new Blob([content]), 'upload');
  return { raw };
}
const preview = (content, registry = 'clients', query = {}) =>
  onlooker.call(transfersOf(registry).preview, { ...upload(content), query });
const valuesIn = async (content, registry?, query?) =>
  (await preview(content, registry, query)).rows.map(({ values }) => values);
const confirm = (member, content, registry = 'clients') => member.call(transfersOf(registry).confirm, upload(content));

async function workbookOf(sheets) {
  const book = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  return book.xlsx.writeBuffer();
}

function buildZipOfZeros(byteCount) {
  const archive = archiver('zip', { zlib: { level: 1 } }).append(Buffer.alloc(byteCount), { name: 'xl/a.xml' });
  void archive.finalize();
  return buffer(archive);
}

describe('a file as people save it', async () => {
  const table = [
    ['Name', 'VAT number', 'Phone', 'Email', 'Address', 'Postcode', 'Town'],
    ['Caffè Brera', '04512360159', '02 5550 1310', 'info@brera.test', 'Via Veneto 7', '00187', 'Roma'],
    ['Nicolò Neri', '', '347 555 0118', '', '', '', ''],
  ];
  const asNumbers = [
    table[0],
    ['Caffè Brera', 4512360159, 255501310, 'info@brera.test', 'Via Veneto 7', 187, 'Roma'],
    ['Nicolò Neri', null, 393475550118],
  ];
  const italian = [['RAGIONE SOCIALE', 'P. IVA', 'Tel.', 'E-mail', 'Indirizzo', 'C.A.P.', 'Città'], ...table.slice(1)];
  const csv = (rows, separator = ';', newline = '\r\n') => rows.map((cells) => cells.join(separator)).join(newline);

  test.each([
    ['commas', csv(table, ',', '\n')],
    ['pipes and old Mac line ends', csv(table, '|', '\r')],
    ['Excel’s plain CSV', Buffer.from(csv(table), 'latin1')],
    ['Excel’s UTF-8 CSV', `\uFEFFsep=;\r\n${csv(table)}`],
    ['Excel’s Unicode text', Buffer.from(`\uFEFF${csv(table, '\t')}`, 'utf16le')],
    ['Italian headings', csv(italian)],
    [
      'a title, empty rows and totals',
      csv([['Clients, as of May'], [], table[0], table[1], ['', ''], table[2], ['Total', 2]]),
    ],
    ['stray spaces', csv(table.map((cells) => cells.map((cell) => ` ${cell.replace(' ', '  ')}\u00A0`)))],
    ['dropped zeros', csv(asNumbers)],
    [
      'zero decimals',
      csv(asNumbers.map((cells) => cells.map((cell) => (typeof cell === 'number' ? `${cell}.0` : cell)))),
    ],
    ['NUL padding', csv(table).replace('Roma', 'Roma\0\0')],
    ['a workbook of numbers, on its second sheet', await workbookOf({ Notes: [['Read me']], List: asNumbers })],
  ])('reads the same with %s', async (_kind, content) => {
    const { rows, refused, leftOut } = await preview(content);
    expect(rows.map(({ values }) => values)).toEqual([
      {
        name: 'Caffè Brera',
        kind: 'business',
        vatNumber: '04512360159',
        phone: '+390255501310',
        email: 'info@brera.test',
        billingAddress: 'Via Veneto 7, 00187 Roma',
      },
      { name: 'Nicolò Neri', kind: 'person', phone: '+393475550118' },
    ]);
    expect([...refused, ...leftOut]).toEqual([]);
  });
});

describe('contacts', () => {
  test('joins Google’s split names and keeps the mobile', async () => {
    const file = [
      'First Name,Middle Name,Last Name,Name Prefix,Organization Name,Phone 1 - Label,Phone 1 - Value',
      'Anna,Maria,Keller,Dr.,Nordwind,Work,02 5550 1310 ::: 347 555 0118',
      ',,,,Hotel Aurora,,',
    ];
    expect(await valuesIn(file.join('\n'))).toEqual([
      { name: 'Anna Maria Keller', kind: 'person', phone: '+393475550118' },
      { name: 'Hotel Aurora', kind: 'business' },
    ]);
  });

  test('joins a split name in the same order, whatever the order of its columns', async () => {
    const file = 'Last Name,Middle Name,First Name\nKeller,Maria,Anna';
    expect(await valuesIn(file)).toMatchObject([{ name: 'Anna Maria Keller' }]);
  });

  test('prefers the lowest-numbered email column, whatever the order of the columns', async () => {
    const file = 'Name,E-mail 2 - Value,E-mail 1 - Value\nAnna Keller,work@example.test,home@example.test';
    expect(await valuesIn(file)).toMatchObject([{ email: 'home@example.test' }]);
  });

  test.each(['mi', 'Mi.'])('reads the province %s as MI', async (province) => {
    const file = `Name,Town,Province\nPaolo Neri,Rho,${province}`;
    expect(await valuesIn(file)).toMatchObject([{ billingAddress: 'Rho MI' }]);
  });

  test('doesn’t mix Outlook’s business and home addresses', async () => {
    const file =
      'First Name,Last Name,Business Street,Business City,Home Street,Home City\nPaolo,Neri,,Milano,Via Italia 19,Monza';
    expect(await valuesIn(file)).toMatchObject([{ billingAddress: 'Milano' }]);
  });

  test('reads vCards of all three versions', async () => {
    const cards = [
      [
        'VERSION:2.1',
        'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Neri;Nicol=',
        '=C3=B2;;;',
        'TEL;HOME:0255501310',
        'TEL;CELL:3475550118',
        'PHOTO;ENCODING=BASE64;JPEG:AAAA',
        ' AA==',
        '',
      ],
      [
        'VERSION:3.0',
        'N:Keller;Anna;;Dr.;',
        'item1.EMAIL;type=pref:Anna@Exam',
        ' ple.test',
        'NOTE:Child seat\\, water\\nQuiet',
      ],
      ['VERSION:4.0', 'FN:Hiro Tanaka', 'TEL;VALUE=uri;PREF=1:tel:+81-90-5550-1234'],
      ['VERSION:3.0', 'FN:339 555 0177', 'TEL:3395550177'],
    ];
    const { rows, refused } = await preview(
      cards.flatMap((lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD']).join('\r\n'),
      'passengers',
    );
    expect(rows.map(({ values }) => values)).toEqual([
      { name: 'Nicolò Neri', phone: '+393475550118' },
      { name: 'Anna Keller', email: 'anna@example.test', notes: 'Child seat, water\nQuiet' },
      { name: 'Hiro Tanaka', phone: '+819055501234' },
    ]);
    expect(refused).toMatchObject([{ line: 23, code: 'cell_missing' }]);
  });

  test.each(['', ' ', ' \t'])('unfolds a vCard whose lines are padded with %j', async (padding) => {
    const lines = ['BEGIN:VCARD', 'VERSION:3.0', 'FN:Anna ', ' Keller', 'EMAIL:anna@', ' example.test', 'END:VCARD'];
    const file = lines.map((line) => `${line}${padding}\r\n`).join('');
    expect(await valuesIn(file, 'passengers')).toEqual([{ name: 'Anna Keller', email: 'anna@example.test' }]);
  });
});

describe('full-width characters', () => {
  test('are read as ASCII in headings and parsed fields', async () => {
    expect(await valuesIn('Name,Ｋｉｎｄ,Email\nAurora,ｂｕｓｉｎｅｓｓ,ｉｎｆｏ＠ａｕｒｏｒａ．ｔｅｓｔ')).toEqual([
      { name: 'Aurora', kind: 'business', email: 'info@aurora.test' },
    ]);
  });

  test('are preserved in free text', async () => {
    expect(await valuesIn('Name,Notes\nＪＴＢ（東京）,24 ㎡', 'suppliers')).toEqual([
      { name: 'ＪＴＢ（東京）', notes: '24 ㎡' },
    ]);
  });
});

describe('columns', () => {
  test('are told by their content in rows pasted without headings', async () => {
    const raw = new FormData();
    raw.append('file', 'Paolo Neri\t347 555 0118\tpaolo@example.test');
    const { rows } = await onlooker.call(transfersOf('passengers').preview, { raw });
    expect(rows[0].values).toEqual({ name: 'Paolo Neri', phone: '+393475550118', email: 'paolo@example.test' });
  });

  test('can be remapped when no heading names the name', async () => {
    const file = 'Nachname;Vorname;Email\nVogel;Stefan;stefan@example.test';
    expect((await preview(file)).refused).toMatchObject([{ line: 2, code: 'column_missing' }]);
    expect(await valuesIn(file, 'passengers', { columns: 'lastName,firstName,' })).toEqual([{ name: 'Stefan Vogel' }]);
  });

  test.each(['31/05/2027', '31.5.27', '2027-05-31', '5/31/2027', '31 mag 2027', 'May 31, 2027', '05/2027', '46538'])(
    'read %s as the last day of May',
    async (day) => {
      const { rows } = await preview(`Targa;Posti;Scad. revisione;Km\nab 123 cd;7+1;${day};48.210`, 'vehicles');
      expect(rows).toMatchObject([
        { values: { plate: 'AB123CD', seats: 7 }, details: { inspectionExpiresOn: '2027-05-31', odometerKm: 48_210 } },
      ]);
    },
  );
});

describe('refusals', () => {
  test('name the line and the cause, and an unreadable cell is left out of its row', async () => {
    const file = [
      'Name;VAT;Phone;Notes',
      'Ferretti;04512360159;;"Two\nlines"',
      ';;3475550118;',
      'Again;IT04512360159;;',
      'Mistyped;04512360158;;',
      'Shifted;;;one;two',
      'Rounded;;3,93476E+11;',
    ];
    const { rows, refused, leftOut } = await preview(file.join('\n'));
    expect(rows.map(({ line }) => line)).toEqual([2, 8]);
    expect(refused).toMatchObject([
      { line: 4, code: 'cell_missing' },
      { line: 5, why: 'VAT number “04512360159”: Line 2 already has it.' },
      { line: 6, code: 'vat_number_invalid' },
      { line: 7, code: 'row_too_wide' },
    ]);
    expect(leftOut).toMatchObject([{ line: 8, code: 'cell_rounded' }]);
  });

  test.each([
    ['headings alone', 'import_empty', () => 'Plate;Seats\n'],
    ['an old .xls', 'import_unreadable', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    ['a zip that is no workbook', 'import_unreadable', () => zipSync({ 'a.txt': new Uint8Array(1) })],
    ['an open quotation mark', 'import_open_quote', () => 'Plate;Seats\n"AB123CD;4\nGH482KL;4'],
    ['dates written both ways', 'import_dates_mixed', () => 'Plate;MOT\nAB123CD;31/05/2027\nGH482KL;05/31/2027'],
    ['too many rows', 'import_too_many_rows', () => `Plate\n${'AB123CD\n'.repeat(2 * MAX_IMPORT_ROWS)}`],
    ['too many bytes', 'import_too_large', () => Buffer.alloc(MAX_IMPORT_BYTES + 10, 'a')],
    ['too many bytes once unpacked', 'import_too_large', () => buildZipOfZeros(MAX_IMPORT_BYTES + 1)],
  ])('%s gives %s', async (_kind, code, content) => {
    expect((await onlooker.refusal(transfersOf('vehicles').preview, upload(await content()))).code).toBe(code);
  });
});

describe('confirming', () => {
  test('writes nothing on a preview, and nothing new the second time', async () => {
    const { owner } = await berlina.newCompany();
    const file =
      'Name;Phone;Notes\nMario Rossi;3475550118;\nMario Rossi;3395550177;\nWanda;;Tall\nWanda;;Short\nWanda;;Tall';
    await owner.call(transfersOf('clients').preview, upload(file));
    expect((await owner.call(clients.list)).items).toEqual([]);

    expect(await confirm(owner, file)).toMatchObject({ added: 4, updated: 0, unchanged: 1 });
    expect(await confirm(owner, file)).toMatchObject({ added: 0, updated: 0, unchanged: 5 });
  });

  test('updates a match, and lets no empty cell erase a stored value', async () => {
    const { owner, addClient, addVehicle } = await berlina.newCompany();
    const client = await addClient({ name: 'Studio Ferretti', phone: '02 5550 1310', notes: 'Pays late' });
    const file = 'Name;Phone;Email;Notes\nStudio Ferretti;;info@ferretti.test;-';
    const { rows } = await owner.call(transfersOf('clients').preview, upload(file));
    expect(rows).toMatchObject([{ outcome: 'updated', match: { changes: ['email'] } }]);
    await confirm(owner, file);
    expect(await owner.call(clients.get, { params: client })).toEqual({
      ...client,
      email: 'info@ferretti.test',
      version: 2,
    });

    const vehicle = await addVehicle({ plate: 'AB123CD' });
    await confirm(owner, 'Targa;Km\nab 123 cd;900', 'vehicles');
    expect(await owner.call(vehicles.get, { params: vehicle })).toMatchObject({ seats: 4, odometerKm: 900 });
  });

  test('shows its progress, admits no second import, and writes all or nothing', async () => {
    const { owner, addClient } = await berlina.newCompany();
    const { id } = await addClient({ name: 'Last' });
    const file = ['Name;Notes', ...Array.from({ length: 1000 }, (_, index) => `Client ${index};`), 'Last;Changed'].join(
      '\n',
    );
    const { progress, confirm: importing } = transfersOf('clients');

    let outcome;
    // A colleague's edit holds the last row until the first thousand are written.
    await berlina.db.transaction(async (tx) => {
      await tx.run(sql`update clients set version = version + 1 where id = ${id}`);
      outcome = owner.refusal(importing, upload(file));
      await expect.poll(() => owner.call(progress)).toEqual({ done: 1000, total: 1001 });
      expect((await owner.refusal(importing, upload(file))).code).toBe('import_running');
    });
    expect((await outcome).code).toBe('stale_version');
    expect((await owner.call(clients.list)).items).toHaveLength(1);
  });
});

describe('an export', () => {
  const contact = {
    name: '=Caffè & <Co>',
    phone: '02 5550 1310',
    email: 'a@example.test',
    notes: '=1+1\nSecond; "line"',
  };
  const billing = {
    vatNumber: '04512360159',
    taxCode: 'RSSMRA85T10A562S',
    recipientCode: '0000000',
    pec: 'pec@example.test',
  };
  const forms = {
    clients: {
      ...contact,
      ...billing,
      billingAddress: 'Via Veneto 7, 00187 Roma RM',
      country: 'IT',
      paymentMethod: 'card',
      paymentTermsDays: 0,
      language: 'en',
    },
    passengers: contact,
    suppliers: { ...contact, category: 'Workshop', vatNumber: 'DE811234567', licenceNumber: '007' },
    vehicles: {
      ...{
        plate: 'AB123CD',
        model: 'BMW i7',
        category: 'Van',
        seats: 3,
        licenceNumber: '0342',
        odometerKm: 48_210,
        serviceDueKm: 60_000,
      },
      ...{
        insuranceExpiresOn: '2027-03-01',
        inspectionExpiresOn: '2028-12-31',
        licenceExpiresOn: '2029-01-02',
        notes: '+1',
      },
    },
  };

  describe.each(['en', 'it'])('in %s', (language) => {
    test.each(Object.keys(forms))('of %s imports back unchanged', async (registry) => {
      const [from, to] = [await berlina.newCompany({ language }), await berlina.newCompany()];
      const link = registry === 'passengers' && {
        clientId: (await Promise.all([from.addClient(), to.addClient()]))[0].id,
      };
      const { id, clientId, ...entry } = await from.owner.call(registries[registry].create, {
        body: { ...forms[registry], ...link },
      });
      const file = await (await from.owner.send(transfersOf(registry).export)).arrayBuffer();

      expect(await confirm(from.owner, file, registry)).toMatchObject({
        added: 0,
        updated: 0,
        unchanged: 1,
        leftOut: 0,
      });
      await confirm(to.owner, file, registry);
      expect((await to.owner.call(registries[registry].list)).items).toMatchObject([entry]);
    });
  });

  test('has headings in the company’s language, and keeps = as text', async () => {
    const { owner, addClient } = await berlina.newCompany({ language: 'it' });
    await addClient(contact);
    const book = await new ExcelJS.Workbook().xlsx.load(
      await (await owner.send(transfersOf('clients').export)).arrayBuffer(),
    );
    const sheet = book.getWorksheet('Clienti');
    expect(sheet.getRow(1).values.slice(1, 4)).toEqual(['Nome', 'Tipo', 'Telefono']);
    expect(sheet.getRow(2).values.slice(1, 4)).toEqual([contact.name, 'Azienda', '+390255501310']);
  });
});
