export function getErrorMessage(error: unknown): string {
  // A failed connection to a dual-stack host is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join(', ');
  return error instanceof Error ? error.message : String(error);
}
