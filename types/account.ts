import type { components } from './api.generated';

export type Account = components['schemas']['Account'];
