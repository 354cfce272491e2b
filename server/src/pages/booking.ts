import type { Parts, Server } from '../core/parts';

export function bookingPages(_server: Server, _parts: Parts): void {}
