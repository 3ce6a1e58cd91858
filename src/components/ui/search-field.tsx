import { MAX_RAW_TEXT_LENGTH } from '@domain/limits';
import type { ReactNode } from 'react';
import { Frost } from './frost';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <Frost flexDirection="row" items="center" gap="$sm" pl="$md">
      <Icon name="search" color="accent" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_RAW_TEXT_LENGTH}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="x" iconColor="colorMuted" label="Clear" onPress={() => inputProps.onChangeText('')} />
      )}
    </Frost>
  );
}
