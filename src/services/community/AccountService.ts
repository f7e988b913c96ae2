import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ApiClient, Operation } from '@api/ApiClient';
import { ApiError, hasErrorCode } from '@api/ApiError';
import type { Session } from '@api/types';
import type { KeyValueStore } from '@platform/KeyValueStore';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { StoredValue } from '../StoredValue';

const storedSessionSchema = z.object({
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

type StoredSession = z.infer<typeof storedSessionSchema>;

export interface AccountState {
  /** null while signed out. */
  readonly email: string | null;
  /** True if the keychain refused the tokens, so that the session ends with the app. */
  readonly isSessionUnsaved: boolean;
}

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

/** What a mailed code authorizes. */
export type CodePurpose = 'registration' | 'passwordReset';

const CODE_PATHS = {
  registration: { request: '/auth/register', submit: '/auth/verify' },
  passwordReset: { request: '/auth/forgot-password', submit: '/auth/reset-password' },
} as const;

interface Dependencies {
  readonly api: ApiClient;
  readonly profile: ProfileService;
  readonly secureStore: KeyValueStore;
}

/** Holds the session and authorizes requests. Failed requests reject with an ApiError. */
export class AccountService implements Service {
  readonly store = createStore<AccountState>(() => ({ email: null, isSessionUnsaved: false }));
  private readonly api: ApiClient;
  private readonly profile: ProfileService;
  private readonly storedSession: StoredValue<StoredSession>;
  private session: StoredSession | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor({ api, profile, secureStore }: Dependencies) {
    this.api = api;
    this.profile = profile;
    this.storedSession = new StoredValue(secureStore, {
      key: 'accountSession',
      version: 1,
      schema: storedSessionSchema,
    });
  }

  async start(): Promise<void> {
    if (!this.isAvailable()) {
      return;
    }
    // An unreadable session is equivalent to none: signing in replaces it.
    this.session = await this.storedSession.read().catch(() => null);
    this.store.setState({ email: this.session?.email ?? null });
  }

  stop(): void {}

  /** False in a build that has no server address. */
  isAvailable(): boolean {
    return this.api.isConfigured();
  }

  isSignedIn(): boolean {
    return this.session !== null;
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const body = { email, password };
    await this.saveSession(await this.api.send(client => client.POST('/auth/sign-in', { body })));
  }

  async requestCode(purpose: CodePurpose, email: string): Promise<void> {
    await this.api.send(client => client.POST(CODE_PATHS[purpose].request, { body: { email } }));
  }

  /** Creates the account or replaces its password, and signs in. */
  async submitCode(purpose: CodePurpose, body: Credentials & { code: string }): Promise<void> {
    const path = CODE_PATHS[purpose].submit;
    await this.saveSession(await this.api.send(client => client.POST(path, { body })));
  }

  /** Also works offline: the server then expires the presence and the session by itself. */
  async signOut(): Promise<void> {
    const refreshToken = this.session?.refreshToken;
    await this.clearSessionAndSharing();
    if (refreshToken) {
      await this.api
        .send(client => client.POST('/auth/sign-out', { body: { refreshToken } }))
        .catch(() => undefined);
    }
  }

  async deleteAccount(password: string): Promise<void> {
    await this.sendAuthorized(client => client.POST('/account/delete', { body: { password } }));
    await this.clearSessionAndSharing();
  }

  /** Sends `operation` with the access token. If that has expired, refreshes and retries once. */
  async sendAuthorized<Data>(operation: Operation<Data>): Promise<Data> {
    const accessToken = this.getAccessToken();
    try {
      return await this.api.send(operation, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      await this.replaceAccessToken(accessToken);
      return this.api.send(operation, this.getAccessToken());
    }
  }

  getAccessToken(): string {
    if (!this.session) {
      throw new ApiError('invalid_refresh_token', 'No session is stored');
    }
    return this.session.accessToken;
  }

  /** Refreshes the session unless `rejectedToken` is already replaced. Callers share one request. */
  async replaceAccessToken(rejectedToken: string): Promise<void> {
    if (this.session?.accessToken !== rejectedToken) {
      return;
    }
    this.pendingRefresh ??= this.refreshSession(this.session).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  private async refreshSession(previous: StoredSession): Promise<void> {
    const body = { refreshToken: previous.refreshToken };
    try {
      const session = await this.api.send(client => client.POST('/auth/refresh', { body }));
      // The user may have signed out while the request was in flight.
      if (this.session === previous) {
        await this.saveSession(session);
      }
    } catch (error) {
      if (this.session === previous && hasErrorCode(error, 'invalid_refresh_token')) {
        await this.clearSession();
      }
      throw error;
    }
  }

  private async saveSession({ account, accessToken, refreshToken }: Session): Promise<void> {
    this.session = { email: account.email, accessToken, refreshToken };
    const write = this.storedSession.write(this.session);
    this.store.setState({ email: account.email, isSessionUnsaved: false });
    await write.catch(() => this.store.setState({ isSessionUnsaved: true }));
  }

  private async clearSession(): Promise<void> {
    this.session = null;
    this.store.setState({ email: null, isSessionUnsaved: false });
    // Tokens that stay in the keychain are revoked, and are removed again at their first use.
    await this.storedSession.remove().catch(() => undefined);
  }

  private async clearSessionAndSharing(): Promise<void> {
    await Promise.all([
      this.clearSession(),
      this.profile.update({ pskReportingOn: false, presenceOn: false }),
    ]);
  }
}
