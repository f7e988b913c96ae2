import type { ReactElement, ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@components/FormTextField';
import { Text } from '@components/Text';
import type { TextFieldProps } from '@components/TextField';
import { normalizeCallsign } from '@core/callsign';
import { findCountry } from '@core/country';
import { getDistanceKm } from '@core/grid';
import { type EntryFormValues, findBandOfText, getFrequencyForBand } from '@core/log/entryForm';
import { SPACING } from '@theme/layout';
import { formatDistance } from '@utils/format';

import { BandField } from './BandField';

type FieldName = keyof EntryFormValues;

/** The order in which the keyboard's return key moves through the inputs. */
const FOCUS_ORDER: readonly FieldName[] = [
  ...(['call', 'grid', 'date', 'time', 'freqMHz', 'mode', 'rstSent', 'rstRcvd'] as const),
  ...(['comment', 'myCall', 'myGrid', 'parkReference'] as const),
];
const MIN_FIELD_WIDTH = 130;
const CODE_INPUT = { isMono: true, autoCapitalize: 'characters', autoComplete: 'off' } as const;
/** Android has no such keyboard and shows its default one, which has the same characters. */
const NUMBER_INPUT = { isMono: true, keyboardType: 'numbers-and-punctuation' } as const;

interface EntryFieldsProps {
  readonly form: UseFormReturn<EntryFormValues>;
  readonly isNew: boolean;
}

/** Two fields side by side, or one above the other where they do not fit. */
function FieldRow({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function EntryFields({ form, isNew }: EntryFieldsProps): ReactElement {
  const { control, getValues, setValue, setFocus, trigger } = form;
  const { fontScale } = useWindowDimensions();
  const [call, grid, myGrid] = useWatch({ control, name: ['call', 'grid', 'myGrid'] });
  const distanceKm = getDistanceKm(myGrid.trim(), grid.trim());

  function renderField(name: FieldName, props: TextFieldProps): ReactElement {
    const nextName: FieldName | undefined = FOCUS_ORDER[FOCUS_ORDER.indexOf(name) + 1];
    return (
      <FormTextField
        control={control}
        name={name}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextName && setFocus(nextName)}
        style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
        {...props}
      />
    );
  }

  function selectBandOfFrequency(freqText: string): void {
    const band = findBandOfText(freqText);
    if (band) {
      setValue('band', band, { shouldDirty: true });
      void trigger(['band', 'freqMHz']);
    }
  }

  function moveFrequencyToBand(band: string): void {
    // Returning to the entry's own band brings back its exact frequency.
    const { band: storedBand, freqMHz: storedFreq = '' } = form.formState.defaultValues ?? {};
    const freqMHz = band === storedBand ? storedFreq : getFrequencyForBand(getValues(), band);
    setValue('freqMHz', freqMHz, { shouldDirty: true });
    void trigger(['band', 'freqMHz']);
  }

  return (
    <>
      <FieldRow>
        {renderField('call', {
          ...CODE_INPUT,
          label: 'Callsign',
          autoFocus: isNew,
          hint: findCountry(normalizeCallsign(call))?.name,
        })}
        {renderField('grid', {
          ...CODE_INPUT,
          label: 'Grid',
          hint: distanceKm === null ? undefined : formatDistance(distanceKm),
        })}
      </FieldRow>
      <FieldRow>
        {renderField('date', { ...NUMBER_INPUT, label: 'Date (UTC)', placeholder: 'YYYY-MM-DD' })}
        {renderField('time', { ...NUMBER_INPUT, label: 'Time (UTC)', placeholder: 'HH:MM' })}
      </FieldRow>
      <BandField control={control} onSelect={moveFrequencyToBand} />
      <FieldRow>
        {renderField('freqMHz', {
          isMono: true,
          label: 'Frequency (MHz)',
          keyboardType: 'decimal-pad',
          onChangeText: selectBandOfFrequency,
        })}
        {renderField('mode', { ...CODE_INPUT, label: 'Mode' })}
      </FieldRow>
      <FieldRow>
        {renderField('rstSent', { ...NUMBER_INPUT, label: 'Report sent' })}
        {renderField('rstRcvd', { ...NUMBER_INPUT, label: 'Report received' })}
      </FieldRow>
      <FieldRow>{renderField('comment', { label: 'Comment' })}</FieldRow>
      <Text role="heading" isBold style={styles.heading}>
        Your station
      </Text>
      <FieldRow>
        {renderField('myCall', { ...CODE_INPUT, label: 'Your callsign' })}
        {renderField('myGrid', { ...CODE_INPUT, label: 'Your grid' })}
      </FieldRow>
      <FieldRow>
        {renderField('parkReference', {
          ...CODE_INPUT,
          label: 'Your park',
          hint: 'For a Parks on the Air activation, like US-0001.',
        })}
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
  heading: { marginBottom: -SPACING.sm },
});
