import { useColors, useColorScheme } from '@/hooks/use-color-scheme';
import { SIZE } from '@/tamagui.config';
import { getFontSize } from '@tamagui/font-size';
import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's colors. Its container draws the frame and the focus state. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.colorMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: SIZE.touch,
          fontSize: getFontSize('$story'),
          color: colors.color,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
      {...props}
    />
  );
}
