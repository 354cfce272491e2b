import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import archiver from 'archiver';

export type ZipFiles = AsyncIterable<[name: string, content: Readable | Buffer | string]>;

/** A ZIP that is made one file at a time, as fast as it is read. When its reader goes away, `add` rejects. */
export function streamZip(fill: (add: (files: ZipFiles) => Promise<void>) => Promise<void>): Readable {
  const archive = archiver('zip', { zlib: { level: 1 } });
  const download = archive.pipe(new PassThrough());
  const abandoned = new AbortController();
  const fail = (error: Error): unknown => download.destroy(error);
  download.once('close', () => abandoned.abort());
  archive.on('error', fail);

  async function add(files: ZipFiles): Promise<void> {
    for await (const [name, content] of files) {
      const source = content instanceof Readable ? content.on('error', fail) : undefined;
      await once(archive.append(content, { name }), 'entry', abandoned).finally(() => source?.destroy());
    }
  }
  fill(add)
    .then(() => archive.finalize())
    .catch(fail);
  return download;
}
