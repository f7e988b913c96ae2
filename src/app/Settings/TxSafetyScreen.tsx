import type { ReactElement } from 'react';

import { Section } from '@components/Section';

import { SettingsPage } from './SettingsPage';
import { SettingStepper } from './SettingStepper';

export function TxSafetyScreen(): ReactElement {
  return (
    <SettingsPage>
      <Section footer="Transmitting stops when you have not touched the app for this long, from 1 to 30 minutes.">
        <SettingStepper
          setting="watchdogMin"
          title="Watchdog"
          formatValue={minutes => `${minutes} min`}
        />
      </Section>
      <Section footer="How many times a message or a CQ is sent without an answer before Faintwave gives up.">
        <SettingStepper setting="maxTxCycles" title="Maximum TX cycles" />
      </Section>
    </SettingsPage>
  );
}
