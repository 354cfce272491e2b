import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents, NamedFile } from '../files';

// In points. The default is US Letter. The margins are for iOS, which ignores those of the page's own style.
const A4 = { width: 595, height: 842, margins: { top: 48, right: 48, bottom: 48, left: 48 } };

let isSheetOpen = false;

/** A second sheet over an open one throws, so a double tap counts once. */
async function inSystemSheet(present: () => Promise<void>): Promise<void> {
  if (isSheetOpen) return;
  isSheetOpen = true;
  await present().finally(() => (isSheetOpen = false));
}

/** The recipient sees the file's name. Documents hold personal data, so each replaces the last. */
function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name.replace(/[^\p{L}\d.]+/gu, '-'));
}

function uriOf({ name, bytes }: NamedFile): string {
  const file = outgoingFile(name);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const documents: Documents = {
  choose: async () => {
    const [chosen] = (await getDocumentAsync()).assets ?? [];
    if (!chosen) return null;
    const { uri, name, mimeType } = chosen;
    const file = new File(uri);
    // React Native's FormData takes a file by its address, and on Android only with a type.
    const part = { uri, name, type: mimeType ?? 'application/octet-stream' };
    return {
      name,
      size: file.size,
      read: () => file.arrayBuffer(),
      appendTo: (form, field) => form.append(field, part as unknown as Blob),
    };
  },
  shareAsPdf: (name, html) =>
    inSystemSheet(async () => {
      const printed = await printToFileAsync({ html, ...A4 });
      const pdf = outgoingFile(name.replace(/(\.pdf)?$/, '.pdf'));
      await new File(printed.uri).move(pdf);
      await shareAsync(pdf.uri, { mimeType: 'application/pdf' });
    }),
  share: (file) => inSystemSheet(async () => shareAsync(uriOf(file), { mimeType: file.mediaType })),
  // The print preview is the one PDF viewer that every phone has.
  viewPdf: (file) =>
    inSystemSheet(async () => printAsync({ uri: uriOf(file) })).catch((error: { code?: string }) => {
      // How iOS reports a preview that was closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
