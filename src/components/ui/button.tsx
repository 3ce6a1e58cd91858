import { useColors } from '@/hooks/use-color-scheme';
import type { ColorName } from '@/tamagui.config';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

const VARIANTS = {
  primary: { background: '$accent', foreground: 'onAccent' },
  secondary: { background: '$accentSoft', foreground: 'accent' },
  neutral: { background: '$surfaceMuted', foreground: 'color' },
  plain: { background: 'transparent', foreground: 'accent' },
  danger: { background: '$dangerSoft', foreground: 'danger' },
} as const satisfies Record<string, { background: string; foreground: ColorName }>;

export interface ButtonProps extends PressableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isIconFilled?: boolean;
  isCompact?: boolean;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isIconFilled,
  isCompact,
  isBusy,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      flexDirection="row"
      items="center"
      justify="center"
      gap="$sm"
      minH={isCompact ? '$touch' : '$button'}
      px={isCompact && icon ? '$md' : '$lg'}
      py="$xs"
      rounded="$pill"
      bg={background}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={foreground} isFilled={isIconFilled} />
      )}
      <Text variant={isCompact ? 'label' : 'cardTitle'} color={`$${foreground}`} text="center" shrink={1}>
        {label}
      </Text>
    </Pressable>
  );
}
