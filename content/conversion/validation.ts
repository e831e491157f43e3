import type { z } from 'zod';

/** Throws a one-line error that starts with `location` and names the first bad field and its value. */
export function parseFields<Output>(
  schema: z.ZodType<Output>,
  data: unknown,
  location: string,
): Output {
  const result = schema.safeParse(data, { reportInput: true });
  if (result.success) return result.data;
  const [{ path, input, message }] = result.error.issues;
  if (path.length === 0) throw new Error(`${location}: ${message}`);
  const problem = input === undefined ? 'is missing' : `is ${JSON.stringify(input)}: ${message}`;
  throw new Error(`${location}: field "${path.join('.')}" ${problem}`);
}

/** Prefixes `location` to the first line of the message of `cause`. */
export function wrapError(location: string, cause: unknown): Error {
  const message = cause instanceof Error ? cause.message : String(cause);
  return new Error(`${location}: ${message.split('\n')[0]}`, { cause });
}
