import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { Heading, Text } from '../ui/text';
import type { Article } from './articles';

export function ArticleScreen({ article }: { article: Article }): ReactNode {
  return (
    <Screen title={article.title}>
      <ScrollContent>
        {article.sections.map(({ heading, text }) => (
          <YStack key={heading} gap="$xs">
            <Heading>{heading}</Heading>
            <Text variant="story" color="$colorMuted">
              {text}
            </Text>
          </YStack>
        ))}
      </ScrollContent>
    </Screen>
  );
}
