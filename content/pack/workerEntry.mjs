import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

// On Node 20 a worker thread does not inherit the TypeScript loader of the main thread.
register();

export const { runTask } = await import(workerData.moduleUrl);
