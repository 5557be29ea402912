import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        props.value
          ? { label: 'Clear', icon: 'close-circle', onPress: () => props.onChangeText('') }
          : undefined
      }
    />
  );
}
