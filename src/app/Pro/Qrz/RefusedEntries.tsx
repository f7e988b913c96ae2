import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExplanationRow } from '@app/Settings/ExplanationRow';
import type { LogEntry } from '@appTypes/LogEntry';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { formatUtcDate } from '@core/log/fieldValues';
import type { RefusedEntry } from '@services/pro/QrzUploadService';
import { SPACING } from '@theme/layout';
import { formatBand, formatInteger, formatUtcTime } from '@utils/format';

import { type Explanation, explainRefusal } from './qrzText';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface RefusalGroup extends Explanation {
  readonly entries: LogEntry[];
}

function groupByExplanation(refusedEntries: readonly RefusedEntry[]): RefusalGroup[] {
  const groups = new Map<string, RefusalGroup>();
  for (const { entry, refusal } of refusedEntries) {
    const explanation = explainRefusal(refusal);
    const group = groups.get(explanation.message) ?? { ...explanation, entries: [] };
    group.entries.push(entry);
    groups.set(explanation.message, group);
  }
  return [...groups.values()];
}

function describeEntry({ qsoDateMs, band, mode, myCall }: LogEntry): string {
  const time = `${formatUtcDate(qsoDateMs)} ${formatUtcTime(qsoDateMs).slice(0, 5)}`;
  return [time, formatBand(band), mode, myCall && `as ${myCall}`].filter(Boolean).join(' · ');
}

function EntryRow({ entry }: { readonly entry: LogEntry }): ReactElement {
  return (
    <View accessible style={styles.entry}>
      <Text isMono>{entry.call}</Text>
      <Text variant="caption" color="textSecondary">
        {describeEntry(entry)}
      </Text>
    </View>
  );
}

function GroupSection({ title, message, entries }: RefusalGroup): ReactElement {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <Section>
      <ExplanationRow icon="warning" iconColor="mention" title={title} text={message} />
      {entries.slice(0, visibleCount).map(entry => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > visibleCount && (
        <ListRow
          icon="chevronDown"
          title="Show more"
          value={formatInteger(entries.length - visibleCount)}
          kind="action"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

/** Lists each refused entry under its reason and remedy. */
export function RefusedEntries({
  entries,
}: {
  readonly entries: readonly RefusedEntry[];
}): ReactElement {
  const groups = useMemo(() => groupByExplanation(entries), [entries]);
  return (
    <>
      {groups.map(group => (
        <GroupSection key={group.message} {...group} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
