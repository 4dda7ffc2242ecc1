import { problemSchema } from '@coilside/domain';
import { camelCase, groupBy, isUndefined, mapValues, omitBy } from 'es-toolkit';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiParameters,
} from 'zod-openapi';
import packageJson from '../../package.json' with { type: 'json' };
import type { AccessLevel, Route } from './defineRoute';

const ACCESS_DESCRIPTIONS: Record<AccessLevel, string> = {
  public: 'Open to guests. Prices and stock appear only for an approved customer account or staff.',
  signed_in: 'Requires a signed-in user.',
  trade: 'Requires an approved customer account, or the staff role.',
  customer: 'Requires an approved customer account.',
  staff: 'Requires the staff role.',
  manager: 'Requires a manager.',
};

const STREAMED_BODY = { contentTypes: ['application/octet-stream'] };

function describeContent(
  schema: Route['body'],
  binary: Route['binaryResponse'],
): ZodOpenApiContentObject | undefined {
  if (schema) return { 'application/json': { schema } };
  // OpenAPI 3.1 describes raw bytes by a media type without a schema.
  return binary && Object.fromEntries(binary.contentTypes.map((contentType) => [contentType, {}]));
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  const requestContent = describeContent(
    route.body,
    route.hasStreamedBody ? STREAMED_BODY : route.binaryBody,
  );
  const responseContent = describeContent(route.response, route.binaryResponse);
  const successResponses = responseContent
    ? { [route.status ?? 200]: { description: 'Success', content: responseContent } }
    : { 204: { description: 'Success' } };
  return {
    operationId: camelCase(`${route.method} ${route.path}`),
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access],
    security: route.access === 'public' ? [{}, { bearerToken: [] }] : [{ bearerToken: [] }],
    requestParams: omitBy(
      { path: route.params, query: route.query, header: route.headers },
      isUndefined,
    ) as ZodOpenApiParameters,
    requestBody: requestContent && {
      required: true,
      description: route.binaryBody && `At most ${route.binaryBody.maxByteCount} bytes`,
      content: requestContent,
    },
    responses: {
      ...successResponses,
      default: {
        description: 'An RFC 9457 problem with a stable `code`',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: readonly Route[]): ReturnType<typeof createDocument> {
  const routesByPath = groupBy(routes, (route) => route.path.replace(/:(\w+)/g, '{$1}'));
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Coilside API', version: packageJson.version },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths: mapValues(routesByPath, (pathRoutes) =>
      Object.fromEntries(pathRoutes.map((route) => [route.method, buildOperation(route)])),
    ),
  });
}
