import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text as Span } from 'react-native';

import type { Decode } from '@appTypes/Decode';
import { Text, type TextProps } from '@components/Text';
import { useSetting } from '@hooks/useProfile';
import { createThemedStyles } from '@hooks/useTheme';
import { MONO_BOLD_FONT } from '@theme/typography';

interface MessageTextProps extends TextProps {
  readonly decode: Decode;
}

/** A message with CQ, our callsign and the sender emphasised. */
export function MessageText({ decode, ...textProps }: MessageTextProps): ReactElement {
  const styles = useStyles();
  const myCall = useSetting('callsign');

  function renderWord(word: string, index: number): ReactElement | string {
    const callsign = word.replace(/[<>]/g, '');
    if (decode.isCQ && index === 0) {
      return <Span style={styles.cq}>{word}</Span>;
    }
    if (callsign === myCall) {
      return <Span style={styles.myCall}>{word}</Span>;
    }
    return callsign === decode.fromCall ? <Span style={styles.sender}>{word}</Span> : word;
  }

  return (
    <Text isMono {...textProps}>
      {decode.message.split(' ').map((word, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {renderWord(word, index)}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    cq: { fontFamily: MONO_BOLD_FONT, color: colors.accent },
    myCall: { fontFamily: MONO_BOLD_FONT, color: colors.mention },
    sender: { fontFamily: MONO_BOLD_FONT },
  }),
);
