import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '@utils/errors';

/** One choice between behaviours of a stand-in. The first option is the initial one. */
export interface DevControl {
  readonly id: string;
  readonly label: string;
  readonly options: Readonly<Record<string, () => unknown>>;
}

interface DevControlsState {
  readonly selection: Readonly<Record<string, string>>;
  readonly error: string | null;
}

/** The state behind the dev panel. End-to-end tests drive it directly. */
export class DevControls {
  readonly store = createStore<DevControlsState>(() => ({ selection: {}, error: null }));

  constructor(readonly controls: readonly DevControl[]) {}

  /** Applies the option that `initialSelection` names for each control, or else its first. */
  async applyInitialOptions(initialSelection: Record<string, string> = {}): Promise<void> {
    for (const { id, options } of this.controls) {
      await this.selectOption(id, initialSelection[id] ?? Object.keys(options)[0]);
    }
  }

  async selectOption(controlId: string, option: string): Promise<void> {
    const applyOption = this.controls.find(({ id }) => id === controlId)?.options[option];
    if (!applyOption) {
      throw new Error(`Dev control ${controlId} has no option ${option}`);
    }
    try {
      await applyOption();
      this.store.setState(({ selection }) => ({
        selection: { ...selection, [controlId]: option },
        error: null,
      }));
    } catch (error) {
      this.store.setState({ error: getErrorMessage(error) });
    }
  }
}

/** Builds the options of a control that passes one of `values` to `applyValue`. */
export function createOptions<Value>(
  values: Readonly<Record<string, Value>>,
  applyValue: (value: Value) => unknown,
): DevControl['options'] {
  return Object.fromEntries(
    Object.entries(values).map(([option, value]) => [option, () => applyValue(value)]),
  );
}
