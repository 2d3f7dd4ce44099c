import {
  type ExportRequest,
  formatStamp,
  type LoginRequest,
  type PullResponse,
  type PushRequest,
  type ResetConfirmRequest,
  type SessionResponse,
  type SignupRequest,
} from '@tickover/domain';
import type { GeocodeResult } from '@tickover/geocoder';

import { createFakeGeocoder } from '@/dev/fake-geocoder';
import type { ApiClient, RequestContext } from '@/services/api/api-client';
import { ApiError } from '@/services/api/api-error';

import { FAKE_RESET_CODE, type FakeApiServer } from './fake-api-server';

type MethodName = keyof ApiClient;

export class FakeApiClient implements ApiClient {
  /** The method of every request, oldest first. */
  readonly calls: MethodName[] = [];
  readonly exports: ExportRequest[] = [];
  /** Runs before each request reaches the server. Throw to fail it, or wait to delay it. */
  interceptRequest: (methodName: MethodName) => void | Promise<void> = () => undefined;

  constructor(
    readonly server: FakeApiServer,
    private readonly isConnected: () => boolean,
  ) {}

  failRequests(failingMethodName: MethodName, error: ApiError): void {
    this.interceptRequest = (methodName) => {
      if (methodName === failingMethodName) throw error;
    };
  }

  async signUp({ email, password }: SignupRequest): Promise<SessionResponse> {
    await this.beginRequest('signUp');
    return this.server.createSession(this.server.createAccount(email, password));
  }

  async logIn({ email, password }: LoginRequest): Promise<SessionResponse> {
    await this.beginRequest('logIn');
    const account = this.server.accountsByEmail.get(email);
    if (account?.password !== password) throw new ApiError('invalid_credentials');
    return this.server.createSession(account);
  }

  requestReset(): Promise<void> {
    return this.beginRequest('requestReset');
  }

  async confirmReset({ email, code, password }: ResetConfirmRequest): Promise<SessionResponse> {
    await this.beginRequest('confirmReset');
    const account = this.server.accountsByEmail.get(email);
    if (!account || code !== FAKE_RESET_CODE) throw new ApiError('invalid_reset_code');
    account.password = password;
    return this.server.createSession(account);
  }

  async logOut({ token }: RequestContext): Promise<void> {
    await this.beginRequest('logOut');
    this.server.accountsByToken.delete(token);
  }

  async deleteAccount(password: string, { token }: RequestContext): Promise<void> {
    await this.beginRequest('deleteAccount');
    const account = this.server.authenticateToken(token);
    if (account.password !== password) throw new ApiError('invalid_credentials');
    this.server.accountsByEmail.delete(account.profile.email);
    this.server.accountsByToken.delete(token);
  }

  async pullChanges(cursor: string, { token }: RequestContext): Promise<PullResponse> {
    await this.beginRequest('pullChanges');
    const page = this.server.authenticateToken(token).readPage(cursor);
    return { ...page, epoch: '1', serverTime: formatStamp(this.server.now) };
  }

  async pushChanges(request: PushRequest, { token }: RequestContext): Promise<void> {
    await this.beginRequest('pushChanges');
    this.server.authenticateToken(token).mergeRows(request);
  }

  async geocodeAddress(text: string, { token }: RequestContext): Promise<GeocodeResult | null> {
    await this.beginRequest('geocodeAddress');
    this.server.authenticateToken(token);
    return createFakeGeocoder().geocode(text);
  }

  async sendExport(request: ExportRequest, { token }: RequestContext): Promise<void> {
    await this.beginRequest('sendExport');
    this.server.authenticateToken(token);
    this.exports.push(request);
  }

  private async beginRequest(methodName: MethodName): Promise<void> {
    this.calls.push(methodName);
    if (!this.isConnected()) throw new ApiError('network');
    await this.interceptRequest(methodName);
  }
}
