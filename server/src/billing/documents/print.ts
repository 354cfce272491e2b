import type { FastifyReply } from 'fastify';
import pdfmake from 'pdfmake';

import { pdfFileName } from '@berlina/domain/billing/titles';

import type { Caller } from '../../core/access';
import { type Db, sql } from '../../core/database';
import { sendDownload } from '../../core/downloads';
import { layOut } from './layout';
import type { Paper } from './paper';
import { fonts } from './type';

const fontFiles = Object.values(fonts).flatMap((family) => Object.values(family));
pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontFiles.includes(path));

/** The company's logo as a data URL. */
export async function findLetterheadLogo(db: Db, { companyId }: Caller): Promise<string | undefined> {
  const logo = await db.first<{ mediaType: string; bytes: Buffer }>(sql`
    select media_type, bytes from company_logos where company_id = ${companyId}`);
  return logo && `data:${logo.mediaType};base64,${logo.bytes.toString('base64')}`;
}

export function printPaper(paper: Paper, logo: string | undefined): Promise<Buffer> {
  return pdfmake.createPdf(layOut(paper, logo)).getBuffer();
}

export async function sendPdf(reply: FastifyReply, db: Db, caller: Caller, paper: Paper): Promise<FastifyReply> {
  const pdf = await printPaper(paper, await findLetterheadLogo(db, caller));
  return sendDownload(reply, pdfFileName(paper.title), 'application/pdf', pdf);
}
