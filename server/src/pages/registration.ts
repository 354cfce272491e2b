import type { Parts, Server } from '../core/parts';

export function registrationPages(_server: Server, _parts: Parts): void {}
