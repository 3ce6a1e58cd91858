import { formatNumber } from '@/lib/format';
import { SPACE } from '@/tamagui.config';
import { type LengthRange, MAX_RAW_TEXT_LENGTH } from '@domain/limits';
import { countCodePoints } from '@domain/text/normalize';
import { XStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field } from './field';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shows a live character count. Longer text is refused with a message and never cut off. */
  limit?: LengthRange;
}

const MULTILINE_STYLE = {
  minHeight: 132,
  maxHeight: 260,
  paddingVertical: SPACE.md,
  textAlignVertical: 'top',
} as const;

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const { control, name, label, hint, limit, secureTextEntry, onChangeText, ...inputProps } = props;
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isPasteRefused, setIsPasteRefused] = useState(false);
  const errorMessage = isPasteRefused ? 'That is too much text to paste here.' : error?.message;
  const counter = limit && `${formatNumber(countCodePoints(value.trim()))} / ${formatNumber(limit.max)}`;
  const restingBorderColor = isFocused ? '$accent' : '$borderStrong';

  function acceptText(text: string): void {
    const isOversized = text.length > MAX_RAW_TEXT_LENGTH;
    setIsPasteRefused(isOversized);
    if (isOversized) return;
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={label} hint={hint} error={errorMessage} counter={counter}>
      <XStack
        bg="$surface"
        rounded="$md"
        borderWidth={1}
        borderColor={errorMessage ? '$danger' : restingBorderColor}
        items="center"
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          // Cuts a huge paste just past the limit, allowing for a surrogate pair, so that it is never laid out.
          maxLength={MAX_RAW_TEXT_LENGTH + 2}
          onChangeText={acceptText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[{ paddingHorizontal: SPACE.md }, inputProps.multiline && MULTILINE_STYLE]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            iconColor="colorMuted"
            label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </XStack>
    </Field>
  );
}
