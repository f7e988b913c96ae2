import { v4 as createUuid } from 'uuid';

import { ApiClient, type Operation } from '@api/ApiClient';
import type { SpotBatchRequest } from '@api/types';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { getDialForMode } from '@core/dialFrequency';
import { DEFAULT_PROFILE } from '@core/profile';
import { type CancelTimer, systemClock } from '@platform/Clock';
import type { ServerConnection } from '@platform/ServerConnection';
import { AccountService } from '@services/community/AccountService';
import { ProfileService } from '@services/ProfileService';

import type { SimulatedBand, SimulatedHeardReport } from '../band/SimulatedBand';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import testLogins from '../testLogins.json';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Every third member appears online, so that the layers differ. */
const ONLINE_STRIDE = 3;

interface Member {
  readonly call: string;
  readonly grid: string;
  readonly email: string;
  readonly account: AccountService;
}

type Band = Pick<SimulatedBand, 'stations' | 'subscribeToHeardReports'>;

/**
 * Makes the simulated stations users of the dev server: they appear online and report hearing us.
 * It runs on the system clock, because the server does whatever the preview's speed.
 */
export class SimulatedCommunity {
  private readonly members: readonly Member[];
  private unsubscribe: Unsubscribe | null = null;
  private cancelHeartbeat: CancelTimer | null = null;

  constructor(
    private readonly band: Band,
    server: ServerConnection,
  ) {
    const api = new ApiClient(server, systemClock);
    const emails = testLogins.simulatedStations;
    this.members = band.stations.slice(0, emails.length).map(({ call, grid }, index) => {
      const secureStore = new FakeKeyValueStore();
      const profile = new ProfileService(new FakeKeyValueStore());
      const account = new AccountService({ api, profile, secureStore });
      return { call, grid, email: emails[index], account };
    });
  }

  start(): void {
    this.stop();
    this.unsubscribe = this.band.subscribeToHeardReports(report => void this.uploadReport(report));
    void this.sendHeartbeats();
  }

  stop(): void {
    this.unsubscribe?.();
    this.cancelHeartbeat?.();
  }

  /** Resolves with false if the dev server is not running or refuses, as its batch limit does. */
  private async sendRequest<Data>(member: Member, operation: Operation<Data>): Promise<boolean> {
    const { account, email } = member;
    try {
      if (!account.isSignedIn()) {
        await account.signIn({ email, password: testLogins.password });
      }
      await account.sendAuthorized(operation);
      return true;
    } catch {
      return false;
    }
  }

  private async sendHeartbeats(): Promise<void> {
    this.cancelHeartbeat = systemClock.startTimer(
      () => void this.sendHeartbeats(),
      HEARTBEAT_INTERVAL_MS,
    );
    for (const member of this.members.filter((_, index) => index % ONLINE_STRIDE === 0)) {
      const body = { call: member.call, grid: member.grid };
      if (!(await this.sendRequest(member, client => client.POST('/presence', { body })))) {
        return;
      }
    }
  }

  private async uploadReport(report: SimulatedHeardReport): Promise<void> {
    const { receiverCall, receiverGrid, senderCall, snrDb, mode, freqHz } = report;
    const member = this.members.find(({ call }) => call === receiverCall);
    if (!member) {
      return;
    }
    const radioFreqHz = getDialForMode(DEFAULT_PROFILE.dialFreqHz, mode) + freqHz;
    const time = new Date(systemClock.getWallTimeMs()).toISOString();
    const body: SpotBatchRequest = {
      batchId: createUuid(),
      receiverCall,
      receiverGrid,
      appVersion: 'simulated',
      spots: [{ call: senderCall, snrDb, radioFreqHz, mode, time }],
    };
    await this.sendRequest(member, client => client.POST('/spots', { body }));
  }
}
