import { inflateSync } from 'node:zlib';
import { imageSize } from 'image-size';
import { PNG } from 'pngjs';

import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { pictureTypeOf } from '../core/pictures';

const PNG_COLOR_TYPE_RGB = 2;
const LONGEST_SIDE = 2000;
// Eight bytes a pixel is the most that a PNG can have, and a ninth covers what each row adds.
const MOST_UNPACKED_BYTES = 9 * LONGEST_SIDE ** 2;

/** The library would unpack any amount of interlaced data, and believe a second header that we haven't measured. */
function checkUnpackedSize(png: Buffer): void {
  const packed: Buffer[] = [];
  for (let start = 8; start < png.length; start += 12 + png.readUInt32BE(start)) {
    const kind = png.toString('latin1', start + 4, start + 8);
    if (kind === 'IHDR' && start > 8) throw new Error('A second header');
    if (kind === 'IDAT') packed.push(png.subarray(start + 8, start + 8 + png.readUInt32BE(start)));
  }
  inflateSync(Buffer.concat(packed), { maxOutputLength: MOST_UNPACKED_BYTES });
}

/**
 * Decodes the PNG now, so that a corrupt one can't fail later in each invoice, and flattens it onto white.
 * pdfkit copies an opaque PNG as it is, but decodes one with an alpha channel again for every document.
 */
function normalisePng(bytes: Buffer): Buffer {
  try {
    checkUnpackedSize(bytes);
    return PNG.sync.write(PNG.sync.read(bytes), { colorType: PNG_COLOR_TYPE_RGB });
  } catch {
    throw new Problem('not_a_picture');
  }
}

export async function saveLogo(db: Db, companyId: string, body: unknown): Promise<void> {
  const mediaType = pictureTypeOf(body);
  const bytes = body as Buffer;
  const { width, height } = imageSize(bytes);
  if (width * height === 0) throw new Problem('not_a_picture');
  if (Math.max(width, height) > LONGEST_SIDE) throw new Problem('logo_too_large');

  await db.run(sql`
    insert into company_logos (company_id, media_type, bytes)
    values (${companyId}, ${mediaType}, ${mediaType === 'image/png' ? normalisePng(bytes) : bytes})
    on conflict (company_id) do update set media_type = excluded.media_type, bytes = excluded.bytes`);
}

export function findLogo(db: Db, companyId: string): Promise<{ mediaType: string; bytes: Buffer } | undefined> {
  return db.first(sql`select media_type, bytes from company_logos where company_id = ${companyId}`);
}

export async function findLogoDataUrl(db: Db, { companyId }: Caller): Promise<string | undefined> {
  const logo = await findLogo(db, companyId);
  return logo && `data:${logo.mediaType};base64,${logo.bytes.toString('base64')}`;
}
