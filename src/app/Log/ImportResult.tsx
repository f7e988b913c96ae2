import type { ReactElement } from 'react';

import { Banner } from '@components/Banner';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import type { ImportSummary, InvalidRecord, SkipReason } from '@services/log/AdifImport';
import { formatCount, formatInteger } from '@utils/format';

const REASON_TITLES: Record<SkipReason, string> = {
  duplicate: 'Already in the log',
  noCallsign: 'No callsign',
  invalidDate: 'Missing or invalid date',
  invalidTime: 'Missing or invalid time',
  damaged: 'Incomplete record',
};

/** `Record 12 (K1ABC), 40 and 3 more` */
function describeRecords(
  records: readonly InvalidRecord[],
  totalCount: number,
): string | undefined {
  if (records.length === 0) {
    return undefined;
  }
  const names = records.map(({ recordNumber, call }) =>
    call ? `${recordNumber} (${call})` : recordNumber,
  );
  const remainder =
    totalCount > records.length ? ` and ${formatInteger(totalCount - records.length)} more` : '';
  return `${totalCount === 1 ? 'Record' : 'Records'} ${names.join(', ')}${remainder}`;
}

export function ImportResult({ summary }: { readonly summary: ImportSummary }): ReactElement {
  const { addedCount, skippedCount, invalidRecords, replacedCharacterRecordCount } = summary;
  const reasons = Object.entries(summary.skippedByReason) as [SkipReason, number][];
  return (
    <>
      <Banner
        kind={addedCount > 0 && !summary.isCancelled ? 'success' : 'info'}
        title={`${formatInteger(addedCount)} added, ${formatInteger(skippedCount)} skipped`}
        message={
          summary.isCancelled
            ? 'Import the same file again to add the rest, without duplicates.'
            : undefined
        }
      />
      {reasons.length > 0 && (
        <Section title="Skipped">
          {reasons.map(([reason, count]) => (
            <ListRow
              key={reason}
              title={REASON_TITLES[reason]}
              subtitle={
                reason === 'duplicate'
                  ? 'Same callsign, band and mode within 2 minutes'
                  : describeRecords(
                      invalidRecords.filter(record => record.reason === reason),
                      count,
                    )
              }
              accessory={
                <Text isBold isTabular>
                  {formatInteger(count)}
                </Text>
              }
            />
          ))}
        </Section>
      )}
      {replacedCharacterRecordCount > 0 && (
        <Banner
          kind="warning"
          title={`${formatCount(replacedCharacterRecordCount, 'record')} had text that is not UTF-8`}
          message="Those characters, such as accented letters, were replaced."
        />
      )}
    </>
  );
}
