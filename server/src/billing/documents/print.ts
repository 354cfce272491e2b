import type { FastifyReply } from 'fastify';
import pdfmake from 'pdfmake';

import { pdfFileName } from '@berlina/domain/billing/titles';

import { findLogoDataUrl } from '../../accounts/logo';
import type { Caller } from '../../core/access';
import type { Db } from '../../core/database';
import { sendDownload } from '../../core/downloads';
import { fonts } from '../../core/fonts';
import { layOut } from './layout';
import type { Paper } from './paper';

const fontFiles = Object.values(fonts).flatMap((family) => Object.values(family));
pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontFiles.includes(path));

export function printPaper(paper: Paper, logo: string | undefined): Promise<Buffer> {
  return pdfmake.createPdf(layOut(paper, logo)).getBuffer();
}

export async function sendPdf(reply: FastifyReply, db: Db, caller: Caller, paper: Paper): Promise<FastifyReply> {
  const pdf = await printPaper(paper, await findLogoDataUrl(db, caller));
  return sendDownload(reply, pdfFileName(paper.title), 'application/pdf', pdf);
}
