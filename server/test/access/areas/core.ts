import type { Area } from '../sample';

export const area: Area = {
  publicRoutes: [
    'GET /api/health',
    'GET /api/live',
    'GET /pages/style.css',
    'GET /pages/outfit-400.ttf',
    'GET /pages/outfit-500.ttf',
  ],
};
