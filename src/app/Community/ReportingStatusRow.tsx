import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { SYSTEM_AUDIO_DEVICE } from '@platform/SystemAudio';
import type { ReportingState } from '@services/community/ReportingService';
import { formatCount, formatInteger } from '@utils/format';

import { useIsOnline } from './useIsOnline';

function describeLastBatch(lastBatch: ReportingState['lastBatch']): string {
  if (!lastBatch) {
    return 'Nothing sent yet. Spots go out every 5 minutes.';
  }
  const { timeMs, acceptedCount, rejectedCount } = lastBatch;
  const rejected = rejectedCount > 0 ? ` (${formatInteger(rejectedCount)} too old or invalid)` : '';
  return `Last sent ${format(timeMs, 'd MMM HH:mm', { in: utc })} UTC: ${formatCount(acceptedCount, 'spot')}${rejected}`;
}

export function ReportingStatusRow(): ReactElement {
  const { account, reporting } = useServices();
  const { queue, lastBatch, hasLastAttemptFailed, isUnsaved } = useStore(reporting.store);
  const isSignedIn = useStore(account.store, state => state.email !== null);
  const isDialConfirmed = useSetting('isDialConfirmed');
  const isSystemAudio = useSetting('inputDevice')?.id === SYSTEM_AUDIO_DEVICE.id;
  const isOnline = useIsOnline();

  const problem = [
    !isSignedIn && 'Sign in to send them.',
    isSystemAudio && 'Stations decoded from System audio are not reported.',
    !isDialConfirmed && 'Confirm your frequency on Station to collect spots.',
    !isOnline && 'Offline. They are sent when you reconnect.',
    hasLastAttemptFailed && 'The last batch did not get through. It will be sent again.',
    isUnsaved && 'The queue could not be saved. Free some storage.',
  ].find(Boolean);

  return (
    <ListRow
      icon={problem ? 'warning' : 'upload'}
      title={`${formatCount(queue.length, 'spot')} queued`}
      subtitle={[problem, describeLastBatch(lastBatch)].filter(Boolean).join('\n')}
    />
  );
}
