import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@components/ListRow';
import { ScrollContent } from '@components/ScrollContent';
import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import { CONTENT_COLUMN, SPACING } from '@theme/layout';

import licenseList from './licenses.generated.json';
import type { SettingsParamList } from './navigation';

export function LicensesScreen({
  navigation,
}: NativeStackScreenProps<SettingsParamList, 'Licenses'>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={licenseList.components}
      keyExtractor={component => component.name}
      renderItem={({ item: { name, license } }) => (
        <View style={styles.row}>
          <ListRow
            title={name}
            subtitle={license}
            onPress={() => navigation.navigate('License', { name })}
          />
        </View>
      )}
    />
  );
}

export function LicenseScreen({
  route,
}: NativeStackScreenProps<SettingsParamList, 'License'>): ReactElement {
  const styles = useStyles();
  const component = licenseList.components.find(({ name }) => name === route.params.name);
  return (
    <ScrollContent contentContainerStyle={styles.paragraphs}>
      {component?.paragraphIndexes.map((paragraphIndex, position) => (
        <Text key={position} variant="control" selectable>
          {licenseList.paragraphs[paragraphIndex]}
        </Text>
      ))}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      ...CONTENT_COLUMN,
      paddingHorizontal: SPACING.xs,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
    },
    paragraphs: { gap: SPACING.md },
  }),
);
