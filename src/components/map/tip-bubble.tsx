import { advanceTip, dismissTip, useTipState } from '@/store/use-tip-state';
import { SHADOW } from '@/tamagui.config';
import { XStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/text';

/** Each tip shows the icon of the control that it explains. */
const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'locate-fixed', text: 'Near me lists the closest places first.' },
  { icon: 'sparkles', text: 'After somewhere quiet, or lively? Pick a mood above.' },
  { icon: 'bookmark', text: 'Save a place and it stays on your phone, even with no signal.' },
  { icon: 'download', text: 'No data plan? Keep a whole area offline before you go.' },
  { icon: 'dices', text: 'Can’t decide? Roll the dice for a surprise.' },
  { icon: 'circle-plus', text: 'Know a spot the guidebooks miss? Tap Add and tell its story.' },
];

/** Shows the next tip each time the map gains focus. */
export function TipBubble({ isHidden }: { isHidden: boolean }): ReactNode {
  const tip = useTipState((state) => (state.dismissedAt === null ? TIPS[state.lastTipIndex] : undefined));
  const isFocused = useIsFocused();
  // Coming back to an open card or list is no new visit, and its tip would go unseen.
  const startVisit = useEffectEvent(() => !isHidden && advanceTip());
  useEffect(() => {
    if (isFocused) startVisit();
  }, [isFocused]);
  if (!tip || isHidden) return null;
  return (
    <XStack
      role="note"
      aria-label="Tip"
      bg="$accent"
      rounded="$lg"
      pl="$md"
      gap="$sm"
      items="center"
      maxW="$card"
      boxShadow={SHADOW.floating}
    >
      <Icon name={tip.icon} color="onAccent" />
      <Text color="$onAccent" flex={1} py="$sm">
        {tip.text}
      </Text>
      <IconButton icon="x" iconColor="onAccent" label="Dismiss tip" onPress={dismissTip} />
    </XStack>
  );
}
