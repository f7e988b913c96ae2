import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'style'> {
  readonly value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon="close"
      label="Clear search"
      color="textSecondary"
      size={18}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      autoCapitalize="characters"
      returnKeyType="search"
      leading={<Icon name="search" />}
      trailing={props.value === '' ? null : clearButton}
    />
  );
}
