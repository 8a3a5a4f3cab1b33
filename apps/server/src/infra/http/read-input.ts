import { hasJsonBody, type Endpoint } from '@vigie/api';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { refusal } from '../refusal';
import { jsonSchemaOf } from './json-schema';

/** Valibot's own messages quote the value that they refuse; ours are codes. */
const PARSING = { message: 'invalid', abortPipeEarly: true };
const MOST_FIELDS_NAMED = 20;

/** Prepares, once per endpoint, how to gather its input from a request and check it. */
export function inputReader(endpoint: Endpoint): (request: FastifyRequest) => unknown {
  const numeric = Object.entries(jsonSchemaOf(endpoint.input).properties ?? {})
    .filter(
      ([, schema]) => typeof schema === 'object' && /number|integer/.test(String(schema.type)),
    )
    .map(([key]) => key);

  function fromQuery(query: Record<string, unknown>): object {
    const given = numeric.filter((key) => typeof query[key] === 'string' && query[key].trim());
    return { ...query, ...Object.fromEntries(given.map((key) => [key, Number(query[key])])) };
  }

  return ({ body, query, params }) => {
    const rest = hasJsonBody(endpoint) ? body : fromQuery(query as Record<string, unknown>);
    if (rest !== undefined && typeof rest !== 'object') throw refusal('bad_request');

    const result = v.safeParse(endpoint.input, { ...rest, ...(params as object) }, PARSING);
    if (result.success) return result.output;
    const fields = result.issues
      .slice(0, MOST_FIELDS_NAMED)
      .map((issue) => [v.getDotPath(issue) ?? '', issue.message] as const);
    throw refusal('invalid_input', { fields: Object.fromEntries(fields) });
  };
}
