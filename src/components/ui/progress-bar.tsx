import { SPACE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }): ReactNode {
  const percent = max > 0 ? Math.min(100, Math.round((100 * value) / max)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      bg="$surfaceMuted"
      rounded="$pill"
      overflow="hidden"
    >
      <View height={SPACE.xs} width={`${percent}%`} bg="$accent" />
    </View>
  );
}
