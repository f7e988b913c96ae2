import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decode } from '@appTypes/Decode';
import { Touchable } from '@components/Touchable';
import { createThemedStyles } from '@hooks/useTheme';

import { CompactDecode } from './CompactDecode';
import { DetailedDecode } from './DetailedDecode';
import { useDecodeDetails } from './useDecodeDetails';

interface DecodeRowProps {
  readonly decode: Decode;
  readonly isCompact: boolean;
  /** Without it, or without a known sender, the row is not a button. */
  readonly onPress?: (decode: Decode) => void;
}

function DecodeRowView({ decode, isCompact, onPress }: DecodeRowProps): ReactElement {
  const styles = useStyles();
  const details = useDecodeDetails(decode);
  const style = [styles.row, details.relation !== 'other' && styles.mention];
  const Content = isCompact ? CompactDecode : DetailedDecode;
  const content = <Content decode={decode} details={details} />;

  if (!onPress || !decode.fromCall) {
    return (
      <View accessible aria-label={details.label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={details.label}
      accessibilityHint={`Starts a contact with ${decode.fromCall}`}
      onPress={() => onPress(decode)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export const DecodeRow = memo(DecodeRowView);

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      borderLeftWidth: 3,
      borderLeftColor: colors.transparent,
    },
    mention: { backgroundColor: colors.mentionTint, borderLeftColor: colors.mention },
  }),
);
