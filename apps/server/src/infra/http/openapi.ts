import type { JsonSchema } from '@valibot/to-json-schema';
import {
  API_PREFIX,
  ErrorBody,
  hasJsonBody,
  IDEMPOTENCY_HEADER,
  pathKeys,
  type Endpoint,
} from '@vigie/api';
import * as v from 'valibot';
import { jsonSchemaOf } from './json-schema';

const json = (schema: JsonSchema): object => ({ 'application/json': { schema } });
const BYTES = { '*/*': {} };

const IDEMPOTENCY_KEY = {
  name: IDEMPOTENCY_HEADER,
  in: 'header',
  required: true,
  description: 'A UUID. Sent again with the same key, a command has one effect and one answer.',
  schema: { type: 'string' },
};

function operation(operationId: string, endpoint: Endpoint): object {
  const inPath = pathKeys(endpoint);
  const entries = Object.entries(endpoint.input.entries);
  const inBody = hasJsonBody(endpoint) ? entries.filter(([name]) => !inPath.includes(name)) : [];
  const parameters = entries
    .filter((entry) => !inBody.includes(entry))
    .map(([name, schema]) => ({
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: schema.type !== 'optional',
      schema: jsonSchemaOf(schema),
    }));

  return {
    operationId,
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    'x-access': endpoint.access,
    parameters: endpoint.idempotent ? [...parameters, IDEMPOTENCY_KEY] : parameters,
    ...(inBody.length > 0 && {
      requestBody: {
        required: true,
        content: json(jsonSchemaOf(v.object(Object.fromEntries(inBody)))),
      },
    }),
    ...(endpoint.upload && { requestBody: { required: true, content: BYTES } }),
    responses: {
      200: {
        description: 'Done',
        content: endpoint.download ? BYTES : json(jsonSchemaOf(endpoint.output)),
      },
      default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(endpoints: readonly (readonly [string, Endpoint])[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of endpoints) {
    const path = API_PREFIX + endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Vigie', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: { Error: jsonSchemaOf(ErrorBody) },
    },
  };
}
