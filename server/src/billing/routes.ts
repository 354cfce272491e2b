import type { Parts, Server } from '../core/parts';

export function billingRoutes(_server: Server, _parts: Parts): void {}
