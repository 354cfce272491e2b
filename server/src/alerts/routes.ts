import type { Parts, Server } from '../core/parts';

export function alertRoutes(_server: Server, _parts: Parts): void {}
