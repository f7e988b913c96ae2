import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import type { LogFilter } from '@core/log/filter';
import { formatCount } from '@utils/format';

import { useEntryCount } from './useEntryCount';

const ALL_ENTRIES: LogFilter = {};

export function ExportScopes({ onExport }: { onExport(filter: LogFilter): void }): ReactElement {
  const count = useEntryCount(ALL_ENTRIES);
  return (
    <>
      <Section footer="For LoTW, sign the file with TQSL. QRZ and POTA take it as it is.">
        <ListRow
          title="All"
          value={count === null ? '' : formatCount(count, 'contact')}
          isSelected
          onPress={() => {}}
        />
      </Section>
      <Button
        label="Export"
        icon="export"
        isLarge
        disabled={count === 0}
        onPress={() => onExport(ALL_ENTRIES)}
      />
    </>
  );
}
