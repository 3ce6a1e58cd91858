import { formatCount, formatNumber } from '@/lib/format';
import { REPUTATION_POINTS } from '@domain/reputation';
import type { User } from '@domain/schemas/user';
import { XStack, YStack } from '@tamagui/stacks';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Heading, Text } from '../ui/text';
import { Avatar } from './avatar';

function CountLink({ count, label, href }: { count: number; label: string; href: Href }): ReactNode {
  return (
    <Pressable
      aria-label={`${formatNumber(count)} ${label}`}
      flex={1}
      minH="$touch"
      items="center"
      onPress={() => router.navigate(href)}
    >
      <Text variant="heading">{formatNumber(count)}</Text>
      <Text variant="caption">{label}</Text>
    </Pressable>
  );
}

function ReputationSummary({ user }: { user: User }): ReactNode {
  const terms = [
    `${formatCount(user.placeCount, 'place')} × ${REPUTATION_POINTS.place}`,
    `${formatCount(user.receivedSaveCount, 'save')} × ${REPUTATION_POINTS.save}`,
    `${formatCount(user.followerCount, 'follower')} × ${REPUTATION_POINTS.follower}`,
  ];
  return (
    <XStack bg="$accentSoft" rounded="$md" p="$md" gap="$md" items="center">
      <Icon name="star" color="accent" isFilled />
      <YStack flex={1}>
        <Text variant="cardTitle" color="$accent">
          {formatNumber(user.reputation)} reputation
        </Text>
        <Text variant="caption">{terms.join(' + ')}</Text>
      </YStack>
    </XStack>
  );
}

export function ProfileHeader({ user, action }: { user: User; action: ReactNode }): ReactNode {
  const path = `/user/${user.handle}` as const;
  return (
    <Card p="$lg" gap="$md">
      <XStack gap="$lg" items="center">
        <Avatar user={user} size="lg" />
        <YStack flex={1}>
          <Heading variant="title">{user.displayName}</Heading>
          <Text variant="muted">@{user.handle}</Text>
        </YStack>
      </XStack>
      {user.bio ? <Text>{user.bio}</Text> : null}
      <XStack>
        <CountLink count={user.placeCount} label={user.placeCount === 1 ? 'Place' : 'Places'} href={`${path}/map`} />
        <CountLink
          count={user.followerCount}
          label={user.followerCount === 1 ? 'Follower' : 'Followers'}
          href={`${path}/followers`}
        />
        <CountLink count={user.followingCount} label="Following" href={`${path}/following`} />
      </XStack>
      <ReputationSummary user={user} />
      {action}
    </Card>
  );
}
