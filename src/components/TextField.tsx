import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useInteractionListener } from '@hooks/useInteractionListener';
import { createThemedStyles, useColors } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';
import { MAX_FONT_SCALE, MONO_FONT, TEXT_VARIANTS } from '@theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  /** Keeps the label for screen readers only. */
  readonly isLabelHidden?: boolean;
  readonly hint?: string;
  /** Replaces the hint and marks the field as invalid. */
  readonly error?: string;
  /** Shows a check mark. */
  readonly isValid?: boolean;
  readonly isMono?: boolean;
  /** For a field among the buttons of a Card. */
  readonly isOnCard?: boolean;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** `style` applies to the field as a whole. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isValid = false,
  isMono = false,
  isOnCard = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const reportInteraction = useInteractionListener();
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="control" isBold>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isOnCard && styles.onCard,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          // Callsigns, grids and messages are Latin letters, whatever the phone's language.
          keyboardType={inputProps.autoCapitalize === 'characters' ? 'ascii-capable' : undefined}
          {...inputProps}
          onChangeText={text => {
            reportInteraction();
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isMono && styles.mono]}
        />
        {error || isValid ? (
          <View style={styles.status}>
            <Icon name={error ? 'error' : 'success'} color={error ? 'transmit' : 'accent'} />
          </View>
        ) : null}
        {trailing}
      </View>
      {note ? (
        <Text
          variant="control"
          color={error ? 'transmit' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    onCard: {
      minHeight: MIN_TOUCH_SIZE,
      borderRadius: RADIUS.button,
      backgroundColor: colors.background,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.transmit },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      color: colors.textPrimary,
      fontSize: TEXT_VARIANTS.body.fontSize,
      // The box's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    mono: { fontFamily: MONO_FONT },
    leading: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
    status: { paddingRight: SPACING.md },
  }),
);
