import type { CallInput } from '@berlina/dev/server/api-caller';
import type { Endpoint } from '@berlina/domain/core/endpoint';

import type { TestCompany } from '../test-company';
import type { startTestServer } from '../test-server';

/** Goes into the text of every row that a sample makes. No intruder's reply may hold it. */
export const PRIVATE = 'Riservato';

/** The price of every sample job. No driver's reply may hold it. */
export const PRICE_CENTS = 7654321;

export interface Sample {
  endpoint: Endpoint;
  input?: CallInput<Endpoint>;
}

/** A well-formed call that aims at the company's own rows. */
export function sample<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Sample {
  return { endpoint, input };
}

/** What a file in areas/ exports. */
export interface Area {
  /** Routes that anyone may call, as "GET /api/health". */
  publicRoutes?: string[];
  samples?: (company: TestCompany, berlina: Awaited<ReturnType<typeof startTestServer>>) => Promise<Sample[]>;
}
