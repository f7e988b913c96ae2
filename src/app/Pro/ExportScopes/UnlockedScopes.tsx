import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@components/Chip';
import { Section } from '@components/Section';
import { findBandName } from '@core/band';
import { formatUtcDate } from '@core/log/fieldValues';
import { dateRangeSchema, type ExportScope } from '@core/pro/exportScope';
import { usePlatform } from '@hooks/usePlatform';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { formatBand } from '@utils/format';

import { DateRangeFields } from './DateRangeFields';
import { EXPORT_ADVICE, ExportButton, ScopeRow } from './ScopeControls';

const resolver = zodResolver(dateRangeSchema);

/** The bands that the log has contacts on, by rising frequency. */
function useLoggedBands(): string[] {
  const statistics = useStore(useServices().worked.store, state => state.statistics);
  return statistics?.bandCounts.map(({ category }) => category).filter(Boolean) ?? [];
}

export function UnlockedScopes({ onExport }: { onExport(): void }): ReactElement {
  const today = formatUtcDate(usePlatform().clock.getWallTimeMs());
  const form = useForm({ resolver, defaultValues: { from: today, to: today } });
  const range = dateRangeSchema.safeParse(form.watch()).data;
  const bands = useLoggedBands();
  const [chosenBand, setChosenBand] = useState<string | null>(null);
  const currentBand = findBandName(useSetting('dialFreqHz'));
  const band = chosenBand ?? bands.find(name => name === currentBand) ?? bands.at(0);
  const [kind, setKind] = useState<ExportScope['kind']>('all');

  const scopes: Record<ExportScope['kind'], ExportScope | null> = {
    all: { kind: 'all' },
    dateRange: range ? { kind: 'dateRange', range } : null,
    band: band ? { kind: 'band', band } : null,
    notUploaded: { kind: 'notUploaded' },
  };
  const isToday = Object.values(form.getValues()).every(date => date === today);

  function renderRow(rowKind: ExportScope['kind'], title: string, subtitle?: string): ReactElement {
    return (
      <ScopeRow
        title={title}
        subtitle={subtitle}
        scope={scopes[rowKind]}
        isSelected={rowKind === kind}
        onPress={() => setKind(rowKind)}
      />
    );
  }

  return (
    <>
      <Section footer={EXPORT_ADVICE}>
        {renderRow('all', 'All')}
        {renderRow('dateRange', 'Date range', isToday ? 'Today' : 'Your dates')}
        {kind === 'dateRange' && <DateRangeFields form={form} />}
        {renderRow('band', 'Band', band && formatBand(band))}
        {kind === 'band' && band && (
          <View role="radiogroup" aria-label="Band" style={styles.bands}>
            {bands.map(name => (
              <Chip
                key={name}
                label={formatBand(name)}
                isSelected={name === band}
                onPress={() => setChosenBand(name)}
              />
            ))}
          </View>
        )}
        {renderRow('notUploaded', 'Not yet uploaded', 'To QRZ')}
      </Section>
      <ExportButton scope={scopes[kind]} onExport={onExport} />
    </>
  );
}

const styles = StyleSheet.create({
  bands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
