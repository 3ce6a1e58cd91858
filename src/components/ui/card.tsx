import { SHADOW } from '@/tamagui.config';
import { styled, View } from '@tamagui/core';

export const Card = styled(View, { bg: '$surface', rounded: '$lg', overflow: 'hidden', boxShadow: SHADOW.card });

/** Centers its content and limits its width on tablets. */
export const Column = styled(View, { width: '100%', maxW: '$content', self: 'center' });
