import { type GetProps, styled, Text as TamaguiText } from '@tamagui/core';
import type { ReactNode } from 'react';

export const Text = styled(TamaguiText, {
  fontFamily: '$body',
  fontSize: '$body',
  lineHeight: '$body',
  color: '$color',
  variants: {
    variant: {
      display: { fontSize: '$display', lineHeight: '$display', fontWeight: '700' },
      title: { fontSize: '$title', lineHeight: '$title', fontWeight: '700' },
      heading: { fontSize: '$heading', lineHeight: '$heading', fontWeight: '700' },
      cardTitle: { fontSize: '$cardTitle', lineHeight: '$cardTitle', fontWeight: '600' },
      story: { fontSize: '$story', lineHeight: '$story' },
      label: { fontWeight: '600' },
      muted: { color: '$colorMuted' },
      caption: { fontSize: '$caption', lineHeight: '$caption', color: '$colorMuted' },
    },
  } as const,
});

export function Heading(props: GetProps<typeof Text>): ReactNode {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}
