import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import type { ExportScope } from '@core/pro/exportScope';
import { useServices } from '@hooks/useServices';
import { formatCount } from '@utils/format';

import { useScopeCount } from './useScopeCount';

export const EXPORT_ADVICE = 'For LoTW, sign the file with TQSL. QRZ and POTA take it as it is.';

interface ScopeRowProps {
  readonly title: string;
  /** null while the scope's inputs are invalid. */
  readonly scope: ExportScope | null;
  readonly isSelected: boolean;
  readonly subtitle?: string;
  onPress(): void;
}

export function ScopeRow({ scope, ...props }: ScopeRowProps): ReactElement {
  const count = useScopeCount(scope);
  return <ListRow {...props} value={count === null ? '' : formatCount(count, 'contact')} />;
}

interface ExportButtonProps {
  readonly scope: ExportScope | null;
  onExport(): void;
}

export function ExportButton({ scope, onExport }: ExportButtonProps): ReactElement {
  const { scopedExport } = useServices();
  const count = useScopeCount(scope);

  function startExport(): void {
    if (scope) {
      void scopedExport.exportScope(scope);
      onExport();
    }
  }

  return (
    <Button
      label="Export"
      icon="export"
      isLarge
      disabled={!scope || count === 0}
      onPress={startExport}
    />
  );
}
