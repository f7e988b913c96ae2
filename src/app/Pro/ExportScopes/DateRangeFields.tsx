import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { z } from 'zod';

import { FormTextField } from '@components/FormTextField';
import type { TimeRange } from '@core/log/filter';
import type { dateRangeSchema } from '@core/pro/exportScope';
import { SPACING } from '@theme/layout';

/** Fits a date and the error icon at the default text size. */
const MIN_FIELD_WIDTH = 148;
const FIELD_LABELS = { from: 'First day (UTC)', to: 'Last day (UTC)' } as const;

interface DateRangeFieldsProps {
  readonly form: UseFormReturn<z.input<typeof dateRangeSchema>, unknown, TimeRange>;
}

export function DateRangeFields({ form }: DateRangeFieldsProps): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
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
          style={[styles.field, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
