import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import {
  DEFAULT_RADIO_SETTINGS,
  type RadioSettings,
  radioSettingsSchema,
} from '@core/radio/settings';
import type { KeyValueStore } from '@platform/KeyValueStore';

import type { Service } from '../Service';
import { StoredValue } from '../StoredValue';

export interface RadioSettingsState {
  readonly settings: RadioSettings;
  /** `unreadable`: the defaults replaced stored settings. `unsaved`: the last write failed. */
  readonly problem: 'unreadable' | 'unsaved' | null;
}

export class RadioSettingsService implements Service {
  readonly store = createStore<RadioSettingsState>(() => ({
    settings: DEFAULT_RADIO_SETTINGS,
    problem: null,
  }));
  private readonly storedSettings: StoredValue<RadioSettings>;

  constructor(keyValueStore: KeyValueStore) {
    this.storedSettings = new StoredValue(keyValueStore, {
      key: 'radio',
      version: 1,
      schema: radioSettingsSchema,
    });
  }

  async start(): Promise<void> {
    await this.storedSettings.read().then(
      settings => this.store.setState({ settings: settings ?? DEFAULT_RADIO_SETTINGS }),
      () => this.store.setState({ problem: 'unreadable' }),
    );
  }

  stop(): void {}

  getSettings(): RadioSettings {
    return this.store.getState().settings;
  }

  subscribe(listener: (settings: RadioSettings, previous: RadioSettings) => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.settings !== previous.settings) {
        listener(state.settings, previous.settings);
      }
    });
  }

  /** Applies `changes` at once. Throws a ZodError, and changes nothing, if a value is invalid. */
  update(changes: Partial<RadioSettings>): void {
    const settings = radioSettingsSchema.parse({ ...this.getSettings(), ...changes });
    this.store.setState({ settings });
    void this.save();
  }

  async save(): Promise<void> {
    await this.storedSettings.write(this.getSettings()).then(
      () => this.store.setState({ problem: null }),
      () => this.store.setState({ problem: 'unsaved' }),
    );
  }
}
