const LONGEST_PHOTO_SIDE = 1600;
export const PHOTO_QUALITY = 0.6;

interface Size {
  width: number;
  height: number;
}

export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Receipt photos, as JPEGs in a place that the system doesn't empty. Only their names are stored elsewhere. */
export interface Photos {
  /** Lets the user choose a picture. Gives a temporary address, or null if they back out. */
  choose: () => Promise<string | null>;
  /** Shrinks the picture at a temporary address, keeps it and gives its name. */
  keep: (uri: string) => Promise<string>;
  /** An address that an Image can show. */
  uriOf: (name: string) => Promise<string | null>;
  bytesOf: (name: string) => Promise<ArrayBuffer | null>;
  remove: (name: string) => Promise<void>;
}

export interface NamedFile {
  name: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

export interface ChosenFile {
  name: string;
  size: number;
  read: () => Promise<ArrayBuffer>;
  /** Adds the file to a multipart form, in the way that this platform's FormData wants. */
  appendTo: (form: FormData, field: string) => void;
}

export interface Documents {
  /** Lets the user choose a file. Null if they back out. */
  choose: () => Promise<ChosenFile | null>;
  /** Makes an A4 PDF of the page on the device, with no network, and offers it. A browser opens its print dialog. */
  shareAsPdf: (name: string, html: string) => Promise<void>;
  /** Opens the share sheet. A browser downloads the file. */
  share: (file: NamedFile) => Promise<void>;
  viewPdf: (file: NamedFile) => Promise<void>;
}
