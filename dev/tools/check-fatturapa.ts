import { readdir, readFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { validateXML, type XMLFileInfo } from 'xmllint-wasm';

import { readSettings } from '@berlina/server/core/settings';
import { startBerlina } from '@berlina/server/start';
import { createTestCompany } from '@berlina/server/test/test-company';

import { DEV_SECRET } from '../logins';
import { createScratchDatabase, dropDatabase } from '../server/databases';
import { startMailCatcher } from '../server/mail-catcher';
import { issueEachKind } from './fatturapa-kinds';

/** The main schema, from its file or its folder, and the schemas beside it that it may import. */
async function readSchemas(path: string): Promise<{ schema: XMLFileInfo; preload: XMLFileInfo[] }> {
  const isFile = path.endsWith('.xsd');
  const folder = isFile ? dirname(path) : path;
  const names = (await readdir(folder)).filter((name) => name.endsWith('.xsd'));
  const files = await Promise.all(
    names.map(async (fileName) => ({ fileName, contents: await readFile(join(folder, fileName), 'utf8') })),
  );
  const schema = files.find(({ fileName, contents }) =>
    isFile ? fileName === basename(path) : contents.includes('name="FatturaElettronica"'),
  );
  if (!schema) throw new Error(`There is no FatturaPA schema at ${path}.`);
  return { schema, preload: files.filter((file) => file !== schema) };
}

const [path] = process.argv.slice(2);
if (!path) {
  console.error('Usage: npm run check:fatturapa -- <the schema’s .xsd file, or its folder>');
  process.exit(2);
}
const schemas = await readSchemas(resolve(process.env.INIT_CWD ?? '', path));

const databaseUrl = await createScratchDatabase();
const mail = await startMailCatcher();
const berlina = await startBerlina(
  readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    APP_SECRET: DEV_SECRET,
    PUBLIC_URL: 'http://localhost',
    LOG_LEVEL: 'error',
    HOST: '127.0.0.1',
    PORT: '0',
  }),
  () => undefined,
);
try {
  for await (const { kind, xml } of issueEachKind(await createTestCompany(berlina.parts.db, berlina.url))) {
    const { valid, rawOutput } = await validateXML({ xml, ...schemas });
    console.log(valid ? `valid    ${kind}` : `INVALID  ${kind}\n${rawOutput}`);
    if (!valid) process.exitCode = 1;
  }
} finally {
  await berlina.stop();
  await mail.stop();
  await dropDatabase(databaseUrl);
}
