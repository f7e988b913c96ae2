import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Text } from '@components/Text';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

const TITLE = 'Resume contact?';

interface ResumePromptProps {
  readonly style?: StyleProp<ViewStyle>;
}

/** Not a modal: iOS could not present one above a sheet that was open when the app left. */
export function ResumePrompt({ style }: ResumePromptProps): ReactElement | null {
  const { qso } = useServices();
  const isResumePending = useStore(qso.store, state => state.isResumePending);
  const partnerCall = useStore(qso.store, state => state.qso?.partnerCall);
  useAnnouncement(isResumePending ? TITLE : undefined);
  if (!isResumePending) {
    return null;
  }
  return (
    <Card isActive style={[styles.card, style]}>
      <View accessible role="alert" aria-live="polite">
        <Text isBold maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {TITLE}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {partnerCall ? `Your contact with ${partnerCall}` : 'Your CQ'} is on hold. Nothing is sent
          until you answer.
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="End contact"
          variant="secondary"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => qso.cancel()}
          style={styles.button}
        />
        <Button
          label="Resume"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => qso.resume()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
