/** Resolves after the work that an event started in the background, none of which uses timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
