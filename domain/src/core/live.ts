import { z } from 'zod';

import { topic } from './endpoint';

export const LIVE_URL = '/live';
export const HEARTBEAT_MS = 25_000;

/** The socket's close code when the session behind it is no longer good. */
export const SESSION_ENDED = 4401;

/** The app's first message. The token travels here so that it stays out of URLs and logs. */
export const liveGreeting = z.object({ token: z.string().max(200) });

/** Any later message from the app. The server answers with a heartbeat. */
export const LIVE_PROBE = 'probe';

export const alertKind = z.enum(['assigned', 'moved', 'cancelled']);

const pushAlert = z.object({ kind: alertKind, jobId: z.string() });
export type PushAlert = z.infer<typeof pushAlert>;

/** Says only what to fetch again. One with no topics is a heartbeat. */
export const liveEvent = z.object({ topics: z.array(topic), alert: pushAlert.optional() });
export type LiveEvent = z.infer<typeof liveEvent>;
