import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { useServices } from '@hooks/useServices';
import { MAX_FREE_TEXT_LENGTH } from '@modem/message';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatFreeTextRefusal } from '@utils/formatRefusal';

export function FreeTextField(): ReactElement {
  const { qso } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(changedText: string): void {
    setText(changedText);
    setError(undefined);
  }

  function sendText(): void {
    const refusal = qso.sendFreeText(text);
    if (refusal) {
      setError(formatFreeTextRefusal(refusal));
      return;
    }
    setText('');
    Keyboard.dismiss();
  }

  return (
    <TextField
      label="Free text"
      placeholder="Free text"
      isLabelHidden
      isOnCard
      isMono={text !== ''}
      value={text}
      error={error}
      maxLength={MAX_FREE_TEXT_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      returnKeyType="send"
      onChangeText={changeText}
      onSubmitEditing={sendText}
      trailing={
        <>
          <Text
            variant="caption"
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {text.length}/{MAX_FREE_TEXT_LENGTH}
          </Text>
          <IconButton
            icon="send"
            label="Send free text"
            size={20}
            disabled={text.trim() === ''}
            onPress={sendText}
          />
        </>
      }
    />
  );
}
