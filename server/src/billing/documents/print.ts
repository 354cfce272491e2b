import { readFileSync } from 'node:fs';
import type { FastifyReply } from 'fastify';
import * as fontkit from 'fontkit';
import pdfmake from 'pdfmake';
import type { TFontFamilyTypes } from 'pdfmake/interfaces';

import { pdfFileName } from '@berlina/domain/billing/titles';

import { findLogoDataUrl } from '../../accounts/logo';
import type { Caller } from '../../core/access';
import type { Db } from '../../core/database';
import { sendDownload } from '../../core/downloads';
import { fonts } from '../../core/fonts';
import { layOut } from './layout';
import type { Paper } from './paper';

/** Given a path, pdfkit decodes the font's tables again for every document. It also accepts a parsed font. */
function parseFont(path: string): TFontFamilyTypes['normal'] {
  // @types/pdfkit lacks that source type.
  return fontkit.create(readFileSync(path)) as unknown as TFontFamilyTypes['normal'];
}

pdfmake.setFonts({
  Outfit: { normal: parseFont(fonts.Outfit.normal), bold: parseFont(fonts.Outfit.bold) },
  Noto: { normal: parseFont(fonts.Noto.normal), bold: parseFont(fonts.Noto.bold) },
});
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

export function printPaper(paper: Paper, logo: string | undefined): Promise<Buffer> {
  return pdfmake.createPdf(layOut(paper, logo)).getBuffer();
}

export async function sendPdf(reply: FastifyReply, db: Db, caller: Caller, paper: Paper): Promise<FastifyReply> {
  const pdf = await printPaper(paper, await findLogoDataUrl(db, caller));
  return sendDownload(reply, pdfFileName(paper.title), 'application/pdf', pdf);
}
