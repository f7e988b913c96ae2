import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Entitlement } from '@appTypes/Entitlement';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { Logo } from '@components/Logo';
import { Screen } from '@components/Screen';
import { ScrollContent } from '@components/ScrollContent';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { FEATURE_LABELS, type FeatureLabel } from './featureLabels';
import { PurchaseBanner } from './PurchaseBanner';
import { PurchaseButtons } from './PurchaseButtons';

/** In a shorter window the logo would push the last feature out of view. */
const MIN_HEIGHT_FOR_LOGO = 660;

const SUBTITLES: Record<Entitlement['source'], string> = {
  none: 'Pay once. No subscription.',
  purchase: 'Yours for life.',
  legacy: 'Included with your earlier purchase.',
};

function FeatureRow({ icon, title, subtitle }: FeatureLabel): ReactElement {
  return (
    <View accessible style={styles.feature}>
      <Icon name={icon} color="accent" />
      <View style={styles.featureLabels}>
        <Text isBold>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

export function ProScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { entitlement, purchase } = useServices();
  const { pro, source } = useStore(entitlement.store, state => state.entitlement);
  const hasLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO;

  useEffect(() => {
    void purchase.loadProduct();
  }, [purchase]);

  return (
    <Screen>
      <View style={styles.body}>
        <ScrollContent>
          <View style={styles.heading}>
            {hasLogo && (
              <View style={styles.logo}>
                <Logo size={68} />
              </View>
            )}
            <Text
              role="heading"
              variant="title"
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              Faintwave Pro
            </Text>
            <Text color="textSecondary" isCentered>
              {SUBTITLES[source]}
            </Text>
          </View>
          <Section
            footer={pro ? undefined : 'Receiving, transmitting and your whole log stay free.'}
          >
            {entitlement.deviceFeatures.map(feature => (
              <FeatureRow key={feature} {...FEATURE_LABELS[feature]} />
            ))}
          </Section>
        </ScrollContent>
        <IconButton
          icon="close"
          label="Close"
          color="textSecondary"
          onPress={navigation.goBack}
          style={styles.close}
        />
      </View>
      <View style={styles.actions}>
        <PurchaseBanner />
        {pro ? <Button label="Done" isLarge onPress={navigation.goBack} /> : <PurchaseButtons />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  close: { position: 'absolute', top: 0, right: SPACING.xs },
  heading: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  logo: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  featureLabels: { flex: 1 },
  actions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});
