import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { describeDeviceError } from '@app/Settings/clockText';
import { Banner } from '@components/Banner';
import { useServices } from '@hooks/useServices';

import { useOpenSettings } from './useOpenSettings';

export function ClockBanner(): ReactElement | null {
  const { clock } = useServices();
  const { warning, networkOffsetMs, suggestion } = useStore(clock.store);
  const openSettings = useOpenSettings();
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);

  if (suggestion) {
    const errorSec = Math.abs(suggestion.medianDtSec).toFixed(1);
    return (
      <Banner
        kind="warning"
        icon="clock"
        title={`Your timing is ${errorSec} s off`}
        message={`Measured against ${suggestion.stationCount} stations.`}
        action={{ label: 'Correct', onPress: () => clock.applySuggestion() }}
      />
    );
  }
  if (warning === 'manualOffset') {
    return (
      <Banner
        kind="warning"
        icon="clock"
        title="Your manual timing is off"
        message="It differs from network time by over a second."
        action={{ label: 'Clock', onPress: () => openSettings('Clock') }}
      />
    );
  }
  if (warning === 'deviceClock' && networkOffsetMs !== null && !isWarningDismissed) {
    return (
      <Banner
        kind="warning"
        icon="clock"
        title={`Your clock is ${describeDeviceError(networkOffsetMs)}`}
        message="Slots are following the corrected time instead."
        onDismiss={() => setIsWarningDismissed(true)}
      />
    );
  }
  return null;
}
