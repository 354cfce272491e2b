import { MINUTE_MS } from '@berlina/domain/core/time';

import type { Documents, NamedFile } from '@/device/files';

import { chooseFile } from './choose-file';

function followLinkTo({ bytes, mediaType }: NamedFile, link: Partial<HTMLAnchorElement>): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, ...link }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10 * MINUTE_MS);
}

export const documents: Documents = {
  choose: async () => {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        read: () => file.arrayBuffer(),
        appendTo: (form, field) => form.append(field, file),
      }
    );
  },
  shareAsPdf: async (title, srcdoc) => {
    const frame = Object.assign(document.createElement('iframe'), { title, srcdoc });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.addEventListener('load', async () => {
      await frame.contentDocument?.fonts.ready;
      frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove(), MINUTE_MS));
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
  share: async (file) => followLinkTo(file, { download: file.name }),
  viewPdf: async (file) => followLinkTo(file, { target: '_blank' }),
};
