import type { ApiClient, RequestContext } from '../api/api-client';
import type { Clock } from '../core-services';
import type { ListRepository } from '../repository/list-repository';

/** What the steps of a cycle need. Their caller holds the sync lock of `repository`. */
export interface SyncContext {
  repository: ListRepository;
  apiClient: ApiClient;
  clock: Clock;
  requestContext: RequestContext;
}
