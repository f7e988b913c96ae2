import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@components/EmptyState';
import { LoadingState } from '@components/LoadingState';
import { ScrollContent } from '@components/ScrollContent';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { formatBand } from '@utils/format';

import { CategoryChart } from './CategoryChart';
import { MonthChart } from './MonthChart';
import { TotalTiles } from './TotalTiles';

const MAX_MODE_COUNT = 8;

interface StatisticsScreenProps {
  /** The list beside it already shows the totals, and there is no header with a title. */
  readonly isBesideList?: boolean;
}

export function StatisticsScreen({ isBesideList = false }: StatisticsScreenProps): ReactElement {
  const { statistics, hasFailed } = useStore(useServices().worked.store);
  if (hasFailed) {
    return (
      <EmptyState
        icon="chart"
        tone="neutral"
        title="No statistics"
        message="The log could not be read."
      />
    );
  }
  if (!statistics) {
    return <LoadingState label="Counting contacts" />;
  }
  if (statistics.contactCount === 0) {
    return (
      <EmptyState
        icon="chart"
        tone="neutral"
        title="No statistics yet"
        message="Charts by month, band and mode appear with your first contact."
      />
    );
  }

  const { bandCounts, modeCounts, monthCounts } = statistics;
  return (
    <ScrollContent>
      {isBesideList ? (
        <Text role="heading" variant="heading" style={styles.title}>
          Statistics
        </Text>
      ) : (
        <TotalTiles />
      )}
      <Section title="By month">
        <MonthChart monthCounts={monthCounts} />
      </Section>
      <Section title="By band">
        <CategoryChart counts={bandCounts} formatCategory={formatBand} />
      </Section>
      <Section
        title={modeCounts.length > MAX_MODE_COUNT ? 'Most used modes' : 'By mode'}
        footer="Countries are DXCC entities and grids are four-character squares, worked on any band, confirmed or not."
      >
        <CategoryChart counts={modeCounts.slice(0, MAX_MODE_COUNT)} />
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
});
