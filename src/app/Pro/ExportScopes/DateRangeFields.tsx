import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { FormTextField } from '@components/FormTextField';
import type { TimeRange } from '@core/log/filter';
import type { dateRangeSchema } from '@core/pro/exportScope';
import { SPACING } from '@theme/layout';

const FIELD_LABELS = { from: 'First day (UTC)', to: 'Last day (UTC)' } as const;

interface DateRangeFieldsProps {
  readonly form: UseFormReturn<z.input<typeof dateRangeSchema>, unknown, TimeRange>;
}

export function DateRangeFields({ form }: DateRangeFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      {(['from', 'to'] as const).map(name => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={FIELD_LABELS[name]}
          placeholder="YYYY-MM-DD"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoComplete="off"
          isOnCard
          // The order of the days is an error of `to` that a change of `from` can cause.
          onChangeText={() => void form.trigger()}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  field: { flex: 1 },
});
