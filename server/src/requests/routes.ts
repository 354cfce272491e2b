import type { Parts, Server } from '../core/parts';

export function requestRoutes(_server: Server, _parts: Parts): void {}
