import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';

import { OPERATIONS } from './operations.ts';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

export function renderOpenApiDocument(): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  OPERATIONS.forEach((operation) => registry.registerPath(operation));
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Moonwake API', version: '1.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
