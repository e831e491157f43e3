import { readFile } from 'node:fs/promises';

import { expect } from 'vitest';

import { OPENAPI_FILE_URL, renderOpenApiDocument } from './document.ts';
import { OPERATIONS } from './operations.ts';
import { test } from '../testing/fixtures.ts';

test('openapi.json matches the schemas (run "npm run generate:api" to update it)', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));
  expect(committedDocument).toEqual(JSON.parse(renderOpenApiDocument()));
});

test.for(OPERATIONS)(
  '$operationId has a route with a documented status',
  async ({ method, path, responses }, { server }) => {
    const response = await server.api[method](path.replace('{id}', 'rain'));
    expect(response.text).not.toContain('No route');
    expect(responses).toHaveProperty(String(response.status));
  },
);
