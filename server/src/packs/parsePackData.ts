import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;
const MAX_QUOTED_VALUE_LENGTH = 60;

function formatIssue({ path, input, message }: z.core.$ZodIssue): string {
  if (path.length === 0) return message;
  const field = z.core.toDotPath(path);
  if (input === undefined) return `${field} is required`;
  return `${field} = ${JSON.stringify(input).slice(0, MAX_QUOTED_VALUE_LENGTH)}: ${message}`;
}

/** Throws an error that starts with `location` and names the invalid fields and values. */
export function parsePackData<Output>(
  schema: z.ZodType<Output>,
  data: unknown,
  location: string,
): Output {
  const result = schema.safeParse(data, { reportInput: true });
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(formatIssue);
  throw new Error(`${location}: ${problems.join('; ')}`);
}
