import { SIZE, SPACE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { BottomBar } from '../ui/scroll-content';
import { IllustratedCard } from './illustrated-card';
import { LaneIllustration, OfflineIllustration, SharingIllustration } from './illustrations';

const CARDS = [
  {
    Illustration: LaneIllustration,
    title: 'The places a local would show you',
    message: 'Quiet coves, bars with no sign and corners with a story, added by people who live there.',
  },
  {
    Illustration: OfflineIllustration,
    title: 'Yours, even with no signal',
    message: 'Save places or a whole town, plan a walk, and leave roaming off.',
  },
  {
    Illustration: SharingIllustration,
    title: 'Show us your own backlane',
    message: 'Add a photo and a few lines, follow people with your taste, and become the local they trust.',
  },
];

export function IntroCards({ onDone }: { onDone(): void }): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(window.width, SIZE.content);
  const isAnimated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const isLast = currentIndex === CARDS.length - 1;
  const showNextCard = (): void => scrollRef.current?.scrollTo({ x: (currentIndex + 1) * width, animated: isAnimated });

  return (
    <Screen isTab title="Backlane" actions={<Button isCompact variant="plain" label="Skip" onPress={onDone} />}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {CARDS.map((card) => (
          <IllustratedCard key={card.title} {...card} />
        ))}
      </ScrollView>
      <BottomBar gap="$lg">
        <XStack role="img" aria-label={`Card ${currentIndex + 1} of ${CARDS.length}`} justify="center" gap="$sm">
          {CARDS.map(({ title }, index) => (
            <View
              key={title}
              height={SPACE.sm}
              width={index === currentIndex ? SPACE.xl : SPACE.sm}
              rounded="$pill"
              bg={index === currentIndex ? '$accent' : '$borderStrong'}
            />
          ))}
        </XStack>
        <Button label={isLast ? 'Get started' : 'Next'} onPress={isLast ? onDone : showNextCard} />
      </BottomBar>
    </Screen>
  );
}
