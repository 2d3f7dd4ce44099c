import type {
  ExportRequest,
  LoginRequest,
  PullResponse,
  PushRequest,
  ResetConfirmRequest,
  SessionResponse,
  SignupRequest,
} from '@tickover/domain';
import type { GeocodeResult } from '@tickover/geocoder';

export interface RequestContext {
  token: string;
  signal?: AbortSignal;
}

/** The HTTP API. Every method rejects with an `ApiError`. */
export interface ApiClient {
  signUp(request: SignupRequest): Promise<SessionResponse>;
  logIn(request: LoginRequest): Promise<SessionResponse>;
  requestReset(email: string): Promise<void>;
  confirmReset(request: ResetConfirmRequest): Promise<SessionResponse>;
  logOut(context: RequestContext): Promise<void>;
  deleteAccount(password: string, context: RequestContext): Promise<void>;
  pullChanges(cursor: string, context: RequestContext): Promise<PullResponse>;
  pushChanges(request: PushRequest, context: RequestContext): Promise<void>;
  geocodeAddress(text: string, context: RequestContext): Promise<GeocodeResult | null>;
  sendExport(request: ExportRequest, context: RequestContext): Promise<void>;
}
