import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/Chip';
import { Text } from '@components/Text';
import { STANDARD_DIALS } from '@core/dialFrequency';
import type { EntryFormValues } from '@core/log/entryForm';
import { SPACING } from '@theme/layout';
import { formatBand } from '@utils/format';

/** Any other band is chosen by typing a frequency in it. */
const COMMON_BANDS = STANDARD_DIALS.map(dial => dial.band);

interface BandFieldProps {
  readonly control: Control<EntryFormValues>;
  onSelect(band: string): void;
}

export function BandField({ control, onSelect }: BandFieldProps): ReactElement {
  const { field, fieldState, formState } = useController({ control, name: 'band' });
  const storedBand = formState.defaultValues?.band ?? '';
  const bands = [...new Set([...COMMON_BANDS, storedBand, field.value])].filter(Boolean);

  function selectBand(band: string): void {
    if (band !== field.value) {
      field.onChange(band);
      onSelect(band);
    }
  }

  return (
    <View>
      <Text variant="control" isBold>
        Band
      </Text>
      <View role="radiogroup" aria-label="Band" style={styles.chips}>
        {bands.map(band => (
          <Chip
            key={band}
            label={formatBand(band)}
            isSelected={band === field.value}
            onPress={() => selectBand(band)}
          />
        ))}
      </View>
      {fieldState.error && (
        <Text role="alert" variant="control" color="transmit">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
