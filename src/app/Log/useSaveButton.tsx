import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

import { Button } from '@components/Button';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

/** Puts Save in the screen's header, where it stays reachable with the keyboard open. */
export function useSaveButton(onSave: () => void, isBusy: boolean): void {
  const navigation = useNavigation();
  const latestOnSave = useRef(onSave);

  useLayoutEffect(() => {
    latestOnSave.current = onSave;
  });

  useLayoutEffect(() => {
    const button = (
      <Button
        label="Save"
        variant="plain"
        isBusy={isBusy}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => latestOnSave.current()}
      />
    );
    navigation.setOptions({ headerRight: () => button });
  }, [navigation, isBusy]);
}
