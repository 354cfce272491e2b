import { fold } from '../core/fold';

export interface Pin {
  lat: number;
  lng: number;
}

export interface Place {
  address: string;
  pin: Pin | null;
}

export const ROUTE_ENDS = ['pickup', 'dropoff'] as const;
export type RouteEnd = (typeof ROUTE_ENDS)[number];

const LINK = /(?:https?:\/\/|geo:)\S+/i;
const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;

// Best first: a link often holds both the place and the centre of the map around it.
const PINS_IN_LINKS = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|daddr|destination|coordinate|to)=(?:ll\\.|loc:)?${DEGREES}, ?${DEGREES}`,
  `(?:[?&]ll=|geo:|/place/|/search/)${DEGREES}, ?${DEGREES}`,
  `/maps/(?:place/[^/]+/)?@${DEGREES},${DEGREES}`,
  `#map=\\d+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern));
const NAME_IN_LINK = /(?:\/place\/|[?&](?:address|name|q)=)(?!loc:)([^/&?@]*\p{L}{2}[^/&?]*)/u;

// 45.4642 or 45,4642, with three decimals or more so that a house number is never one; or 45°27'51.1".
const ANGLE = String.raw`(-?\d{1,3}[.,]\d{3,}°?|\d{1,3}° ?\d{1,2}['′’] ?\d{1,2}(?:[.,]\d+)?["″”])`;
const COORDINATES = new RegExp(String.raw`\(?(?<![\w.])${ANGLE}(?: ?([NS]))?[,; ]+${ANGLE}(?: ?([EWO])\b)?\)?`);

export function pinOf(lat: number | null | undefined, lng: number | null | undefined): Pin | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function writePin({ lat, lng }: Pin): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function readAngle(written = '', side = ''): number {
  const [degrees = NaN, minutes = 0, seconds = 0] =
    written
      .replace(',', '.')
      .match(/-?[\d.]+/g)
      ?.map(Number) ?? [];
  return (degrees + minutes / 60 + seconds / 3600) * (/[SWO]/.test(side) ? -1 : 1);
}

function unescapeLink(escaped: string): string {
  try {
    return decodeURIComponent(escaped.replaceAll('+', ' '));
  } catch {
    return escaped;
  }
}

function readLink(link: string): Place {
  const readable = unescapeLink(link);
  const [, lat, lng] = PINS_IN_LINKS.map((pattern) => pattern.exec(readable)).find(Boolean) ?? [];
  return { address: unescapeLink(NAME_IN_LINK.exec(link)?.[1] ?? ''), pin: pinOf(Number(lat), Number(lng)) };
}

export function holdsLink(typed: string): boolean {
  return LINK.test(typed);
}

/** Splits typed text into an address and the pin that coordinates or a maps link in it give. */
export function readPlace(typed: string): Place {
  const [link] = LINK.exec(typed) ?? [];
  const [coordinates = '', lat, latSide, lng, lngSide] = COORDINATES.exec(typed) ?? [];
  const { address: name, pin } = link
    ? readLink(link)
    : { address: '', pin: pinOf(readAngle(lat, latSide), readAngle(lng, lngSide)) };
  if (!pin) return { address: typed.trim(), pin };

  const words = typed.replace(link ?? coordinates, ' ').replace(/\s+/g, ' ');
  return { address: words.replace(/^[ ,;:-]+|[ ,;:-]+$/g, '') || name || writePin(pin), pin };
}

/** Case, accents and punctuation aside. Any other change may be another place, so a pin doesn't survive it. */
export function isSameAddress(one: string | null | undefined, other: string | null | undefined): boolean {
  const [a, b] = [one, other].map((address) =>
    fold(address ?? '')
      .match(/[\p{L}\d]+/gu)
      ?.join(' '),
  );
  return a === b;
}
