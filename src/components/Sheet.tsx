import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { createThemedStyles } from '@hooks/useTheme';
import { GUTTER, RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { TransmitBar } from './TransmitBar';

interface SheetProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly children: ReactNode;
  /** Omit it while the sheet must stay open, and offer a Cancel button instead. */
  readonly onClose?: () => void;
}

/** A modal panel: at the bottom on phones, centred in the wide layout. Its content scrolls. */
export function Sheet({ isVisible, title, children, onClose }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.wideScrim, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, isWide ? styles.widePanel : { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {onClose && (
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            )}
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          <TransmitBar />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    wideScrim: { justifyContent: 'center' },
    panel: {
      width: '100%',
      maxWidth: 520,
      flexShrink: 1,
      overflow: 'hidden',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.sheetBorder,
      backgroundColor: colors.background,
    },
    widePanel: { borderRadius: RADIUS.sheet, borderBottomWidth: 1, marginBottom: SPACING.xl },
    header: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: SPACING.sm,
      paddingVertical: SPACING.sm,
    },
    title: { flex: 1 },
    content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  }),
);
