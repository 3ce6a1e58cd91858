import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Pressable } from './pressable';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  labels: Record<Value, string>;
  value: NoInfer<Value>;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <XStack role="tablist" gap="$xs" flexWrap="wrap">
      {(Object.keys(labels) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="tab"
          aria-selected={option === value}
          grow={1}
          px="$md"
          minH="$touch"
          items="center"
          justify="center"
          rounded="$pill"
          bg={option === value ? '$accentSoft' : 'transparent'}
          onPress={() => onChange(option)}
        >
          <Text variant="label" color={option === value ? '$accent' : '$colorMuted'} text="center">
            {labels[option]}
          </Text>
        </Pressable>
      ))}
    </XStack>
  );
}
