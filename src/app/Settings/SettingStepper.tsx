import type { ReactElement } from 'react';

import { profileSchema } from '@core/profile';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';

import { StepperRow } from './StepperRow';

interface SettingStepperProps {
  readonly setting: 'loopIntervalSlots' | 'maxTxCycles' | 'voxLeadMs' | 'watchdogMin';
  readonly title: string;
  readonly step?: number;
  readonly formatValue?: (value: number) => string;
}

/** A row that steps a numeric setting within the limits of its schema, and stores each change. */
export function SettingStepper({ setting, title, ...props }: SettingStepperProps): ReactElement {
  const { profile } = useServices();
  const { minValue, maxValue } = profileSchema.shape[setting];
  return (
    <StepperRow
      {...props}
      label={title}
      value={useSetting(setting)}
      minimum={minValue ?? -Infinity}
      maximum={maxValue ?? Infinity}
      onChange={value => void profile.update({ [setting]: value })}
    />
  );
}
