/** A setting, argument or file that the operator must correct. Commands print it as one line. */
export class InputError extends Error {}

export function getErrorMessage(error: unknown): string {
  // A failed connection to a dual-stack host is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join(', ');
  return error instanceof Error ? error.message : String(error);
}
