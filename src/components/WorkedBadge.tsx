import type { ReactElement } from 'react';

import { Badge } from './Badge';

export const WORKED_MARK_LABELS = {
  worked: 'Worked',
  newCountry: 'New country',
  newGrid: 'New grid',
} as const;

interface WorkedBadgeProps {
  readonly mark: keyof typeof WORKED_MARK_LABELS;
}

export function WorkedBadge({ mark }: WorkedBadgeProps): ReactElement {
  return (
    <Badge label={WORKED_MARK_LABELS[mark]} tone={mark === 'worked' ? 'neutral' : 'unworked'} />
  );
}
