import swagger from '@fastify/swagger';
import { errorReply } from '@edloan/domain/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Describes every route added after it at /openapi.json, from the schemas that validate them. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Education loan servicing',
        version: '1',
        description:
          'Money is an integer of paise. Dates are YYYY-MM-DD in India time. A write may carry an Idempotency-Key header.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: (document) => {
      const { schema = {}, route } = document;
      const response = { ...(schema.response as object), default: errorReply };
      const security = route.config?.public ? { security: [] } : {};
      return jsonSchemaTransform({ ...document, schema: { ...schema, ...security, response } });
    },
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => api.swagger());
}
