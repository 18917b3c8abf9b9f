import type { components } from './schema.generated';

/** The API's request and response bodies by their OpenAPI name, such as `Schemas['Quote']`. */
export type Schemas = components['schemas'];
