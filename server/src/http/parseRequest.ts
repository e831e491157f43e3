import type { z } from 'zod';

import { ApiError } from './apiError.ts';

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
  throw new ApiError('invalidRequest', problems.join('; '));
}
