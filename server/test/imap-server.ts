import hoodiecrow from 'hoodiecrow-imap';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

const HOST = '127.0.0.1';
const IP_ADDRESS_ALT_NAME = 7;

export async function createCertificate() {
  const { private: key, cert } = await generate([{ name: 'commonName', value: HOST }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_ALT_NAME, ip: HOST }] }],
  });
  return { key, cert };
}

/** Runs an IMAP server until the test ends. With a `certificate` it refuses any login before STARTTLS. */
export async function startImapServer(certificate?: { key: string; cert: string }) {
  const [username, password] = ['bookings@autoservizi.test', 'an app password'];
  const imap = hoodiecrow({
    users: { [username]: { password } },
    ...(certificate && { plugins: ['STARTTLS', 'LOGINDISABLED'], credentials: certificate }),
  });
  await new Promise((resolve) => imap.listen(0, HOST, resolve));
  onTestFinished(() => void imap.close());
  return { imap, account: { host: HOST, port: imap.server.address().port, username, password } };
}

/** Leaves the next download of the message with `uid` unanswered, and resolves when that download is requested. */
export function stallNextDownload(imap, uid: number) {
  const handleFetch = imap.getCommandHandler('UID FETCH');
  return new Promise<void>((resolve) => {
    imap.setCommandHandler('UID FETCH', (connection, command, line, done) => {
      if (!line.includes(`FETCH ${uid} `)) return handleFetch(connection, command, line, done);
      imap.setCommandHandler('UID FETCH', handleFetch);
      resolve();
    });
  });
}
