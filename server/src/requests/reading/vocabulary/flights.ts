import { anyOf } from '../patterns';

/** Recognised without the word "flight" before them. Any other code needs it. */
export const AIRLINE_CODE = anyOf`
  a3, aa, ac, af, ai, am, ar, at, ay, az, b6, ba, br, bt, ca, ci, cx, cz, d8, de, dl, dy, ei, ek, en, et, ew, ey, fb, fi, fr, fz, gf, hu, hv, ib, jl, ju, ke, kl, km, ku, la, lg, lh, lo, ls, lx, ly,
  me, ms, mu, nh, no, os, ou, oz, pc, qf, qr, rj, rk, ro, sk, sn, sq, sv, tg, tk, to, tp, ts, tu, u2, ua, ux, v7, vs, vy, w4, w6, wk, ws, wy, xz, ezy, eju, ezs, ryr, wzz, exs, tom`;

export const NOT_AN_AIRLINE = anyOf`at, to, tom, on, in, is, of, by, or, us, me, no, nr, am, pm, be, my, we, il, la, lo, le, al, da, di, de, ha, un, km, t\d, h\d, \dh, x\d, \dx, n\d`;
export const FLYING = anyOf`flights?, flt, fly, flying, land(?:s|ing)?, airport, arr, vol[oi], atterr[a-z]{1,6}, aeroporto, apt, jet`;
export const CONNECTS_TO = anyOf`then, connect(?:s|ing)? (?:to|with|onto), poi, coincidenza (?:con|per), prosegu[a-z]{1,5}`;
export const TRAIN = anyOf`train, treno, freccia[a-z]{0,7}, italo, eurocity, intercity, nightjet, railjet, trenitalia, tgv`;

/** For "Delta 182". An airline that flies under several codes is left out. */
export const AIRLINE_BY_NAME: Record<string, string> = {
  'aer lingus': 'ei',
  'air canada': 'ac',
  'air france': 'af',
  american: 'aa',
  'british airways': 'ba',
  delta: 'dl',
  emirates: 'ek',
  iberia: 'ib',
  ita: 'az',
  klm: 'kl',
  lufthansa: 'lh',
  qatar: 'qr',
  ryanair: 'fr',
  swiss: 'lx',
  turkish: 'tk',
  united: 'ua',
  vueling: 'vy',
};

export const AIRLINE_NAME = anyOf`${Object.keys(AIRLINE_BY_NAME).join('|')}, air [a-z]{4,10}, [a-z]{3,12} (?:airways|airlines|air), easyjet, volotea, eurowings, transavia, jet2, etihad, aeroitalia, neos, tap, sas, el al`;
