import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';

import { languageFrom } from '@berlina/domain/core/language';
import { isProblemCode, Problem } from '@berlina/domain/core/problem';

const FOREIGN_KEY_VIOLATION = '23503';
const WRONG_SHAPES = ['invalid_type', 'invalid_value', 'invalid_union'];

function problemOf(error: FastifyError): Problem {
  const { statusCode = 500, validationContext } = error;
  if (error instanceof Problem) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll('/', '.'),
      message,
    ]);
    const isMalformed =
      validationContext !== 'body' || error.validation.some(({ keyword }) => WRONG_SHAPES.includes(keyword));
    return new Problem(isMalformed ? 'malformed' : 'invalid_fields', { fields: Object.fromEntries(fields.reverse()) });
  }

  if (error instanceof pg.DatabaseError) {
    // A constraint that users can run into is named after its problem.
    if (isProblemCode(error.constraint)) return new Problem(error.constraint);
    // Foreign keys include the company, so this is also what another company's id gives.
    if (error.code === FOREIGN_KEY_VIOLATION) return new Problem('not_found');
  }

  if (statusCode === 413) return new Problem('too_large');
  if (statusCode === 429) return new Problem('too_many_requests');
  return new Problem(statusCode < 500 ? 'malformed' : 'server_error');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const problem = problemOf(error);
  // The stack alone: a database error's other properties quote the row.
  if (problem.status >= 500) request.log.error({ stack: error.stack }, 'request failed');
  reply.status(problem.status).send(problem.toReply(languageFrom(request.headers['accept-language'])));
}
