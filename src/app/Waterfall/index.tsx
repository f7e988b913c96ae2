import type { ReactElement } from 'react';

import { Screen } from '@components/Screen';
import { StationHeader } from '@components/StationHeader';

import { ReceiveStatus } from './ReceiveStatus';
import { WaterfallPanel } from './WaterfallPanel';

export { WaterfallPanel };

export function WaterfallScreen(): ReactElement {
  return (
    <Screen>
      <StationHeader />
      <WaterfallPanel>
        <ReceiveStatus />
      </WaterfallPanel>
    </Screen>
  );
}
