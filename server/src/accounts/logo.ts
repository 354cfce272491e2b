import { imageSize } from 'image-size';
import { PNG } from 'pngjs';

import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { pictureTypeOf } from '../core/pictures';

const LONGEST_SIDE = 2000;

/** Written afresh, because a damaged PNG would otherwise fail only later, inside each invoice. */
function soundPng(bytes: Buffer): Buffer {
  try {
    return PNG.sync.write(PNG.sync.read(bytes));
  } catch {
    throw new Problem('not_a_picture');
  }
}

export async function saveLogo(db: Db, companyId: string, body: unknown): Promise<void> {
  const mediaType = pictureTypeOf(body);
  const bytes = body as Buffer;
  const { width, height } = imageSize(bytes);
  if (Math.max(width, height) > LONGEST_SIDE) throw new Problem('logo_too_large');

  await db.run(sql`
    insert into company_logos (company_id, media_type, bytes)
    values (${companyId}, ${mediaType}, ${mediaType === 'image/png' ? soundPng(bytes) : bytes})
    on conflict (company_id) do update set media_type = excluded.media_type, bytes = excluded.bytes`);
}

export function findLogo(db: Db, companyId: string): Promise<{ mediaType: string; bytes: Buffer } | undefined> {
  return db.first(sql`select media_type, bytes from company_logos where company_id = ${companyId}`);
}

export async function findLogoDataUrl(db: Db, { companyId }: Caller): Promise<string | undefined> {
  const logo = await findLogo(db, companyId);
  return logo && `data:${logo.mediaType};base64,${logo.bytes.toString('base64')}`;
}
