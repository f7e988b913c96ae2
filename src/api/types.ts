import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type HeardReport = Schemas['HeardReport'];
export type LiveMessage = Schemas['LiveMessage'];
export type LiveSubscription = Schemas['LiveSubscription'];
export type PresencePeer = Schemas['PresencePeer'];
export type ServerError = Schemas['Error'];
export type Session = Schemas['Session'];
export type SpotBatchRequest = Schemas['SpotBatchRequest'];
export type SpotBatchResult = Schemas['SpotBatchResult'];
