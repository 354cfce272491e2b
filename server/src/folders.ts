import { fileURLToPath } from 'node:url';

// This file sits as deep as the bundle in dist/ does, so these paths hold for both.
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
export const browserAppFolder = fileURLToPath(new URL('../../web/dist', import.meta.url));
