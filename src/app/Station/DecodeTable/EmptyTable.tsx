import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { useCaptureProblem } from '@components/CaptureBanner';
import { EmptyState } from '@components/EmptyState';
import { useServices } from '@hooks/useServices';

import { useOpenSettings } from '../useOpenSettings';
import type { DecodeFilter } from './tableRows';

const LEVEL_LABELS = { silence: 'no sound yet', clipping: 'too loud', good: 'level is good' };

interface EmptyTableProps {
  /** The filter that hides every decode, or `all` if there is none to hide. */
  readonly filter: DecodeFilter;
}

export function EmptyTable({ filter }: EmptyTableProps): ReactElement {
  const { audio, audioRoutes } = useServices();
  const captureProblem = useCaptureProblem();
  const inputName = useStore(audioRoutes.store, state => state.activeInput?.name ?? 'System input');
  const level = useStore(audio.levelStore, ({ rmsDbfs, advice }) =>
    rmsDbfs === null ? null : (advice ?? 'good'),
  );
  const openSettings = useOpenSettings();

  if (captureProblem) {
    return (
      <EmptyState
        icon="microphoneOff"
        tone="neutral"
        title="Not receiving"
        message="Decodes appear once Faintwave can hear your radio."
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon="filter"
        tone="neutral"
        title={filter === 'cq' ? 'Nobody is calling CQ' : 'No messages to you yet'}
        message="Choose All to see the other decodes."
      />
    );
  }
  return (
    <EmptyState
      icon="waterfall"
      title="Listening — decodes appear after the slot ends."
      message={level ? `${inputName} · ${LEVEL_LABELS[level]}` : inputName}
    >
      {level === 'silence' && (
        <Button
          label="Connect your radio"
          variant="secondary"
          onPress={() => openSettings('ConnectRadio')}
        />
      )}
    </EmptyState>
  );
}
