import { styled, View } from '@tamagui/core';

const DOT_SIZE = 10;

export const UnreadDot = styled(View, {
  position: 'absolute',
  width: DOT_SIZE,
  height: DOT_SIZE,
  rounded: '$pill',
  bg: '$danger',
});
