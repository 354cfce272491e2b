import type { Parts, Server } from '../core/parts';

export function planningRoutes(_server: Server, _parts: Parts): void {}
