import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '@appTypes/LogEntry';
import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { listHiddenFields } from '@core/log/entryForm';
import { SPACING } from '@theme/layout';
import { formatCount } from '@utils/format';

/** The entry's ADIF fields that have no input, for reading. */
export function HiddenFields({ entry }: { readonly entry: LogEntry }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = listHiddenFields(entry);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Section>
      <ListRow
        icon="document"
        title={formatCount(fields.length, 'more ADIF field')}
        subtitle="Kept with this contact and exported with it"
        accessory={<Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        fields.map(([name, value]) => (
          <View key={name} accessible style={styles.field}>
            <Text variant="caption" color="textSecondary" isMono>
              {name}
            </Text>
            <Text variant="control" selectable>
              {value}
            </Text>
          </View>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
