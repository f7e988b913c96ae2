import { createStore } from 'zustand/vanilla';

import { DEFAULT_PROFILE, profileSchema, type StationProfile } from '@core/profile';
import type { KeyValueStore } from '@platform/KeyValueStore';
import type { Unsubscribe } from '@appTypes/Unsubscribe';

import { StoredValue } from './StoredValue';

export interface ProfileState {
  readonly profile: StationProfile;
  /** `unreadable`: the defaults replaced a stored profile. `unsaved`: the last write failed. */
  readonly problem: 'unreadable' | 'unsaved' | null;
}

/** Holds the validated settings and stores every change. */
export class ProfileService {
  readonly store = createStore<ProfileState>(() => ({ profile: DEFAULT_PROFILE, problem: null }));
  private readonly storedProfile: StoredValue<StationProfile>;

  constructor(keyValueStore: KeyValueStore) {
    this.storedProfile = new StoredValue(keyValueStore, {
      key: 'profile',
      version: 1,
      schema: profileSchema,
    });
  }

  async load(): Promise<void> {
    try {
      this.store.setState({ profile: (await this.storedProfile.read()) ?? DEFAULT_PROFILE });
    } catch {
      this.store.setState({ problem: 'unreadable' });
    }
  }

  getProfile(): StationProfile {
    return this.store.getState().profile;
  }

  subscribe(listener: (profile: StationProfile, previous: StationProfile) => void): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (state.profile !== previousState.profile) {
        listener(state.profile, previousState.profile);
      }
    });
  }

  /**
   * Applies `changes` at once and resolves with whether they were stored.
   * Throws a ZodError, and changes nothing, if a value is invalid.
   */
  update(changes: Partial<StationProfile>): Promise<boolean> {
    // Unchanged values keep their identity, so that subscribers can compare them.
    const validChanges = profileSchema.partial().parse(changes);
    this.store.setState({ profile: { ...this.getProfile(), ...validChanges } });
    return this.save();
  }

  /** Writes the current profile and resolves with whether that succeeded. */
  async save(): Promise<boolean> {
    try {
      await this.storedProfile.write(this.getProfile());
      this.store.setState({ problem: null });
      return true;
    } catch {
      this.store.setState({ problem: 'unsaved' });
      return false;
    }
  }
}
