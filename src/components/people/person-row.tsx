import type { Freshness } from '@/hooks/use-cached-document';
import { useUser } from '@/hooks/use-user';
import { formatNumber } from '@/lib/format';
import { openProfile } from '@/lib/navigation';
import type { UserSummary } from '@domain/schemas/user';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { compact } from 'lodash-es';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../ui/card';
import { Pressable } from '../ui/pressable';
import { SkeletonBlock } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Avatar } from './avatar';
import { FollowButton } from './follow-button';

/** With less room than this beside it, a row's button moves to its own line. */
const MIN_LINK_WIDTH = 175;

/** The avatar and name of `user` over `details`, which wrap as wholes. It opens their profile. */
export function PersonLink({ user, details }: { user: UserSummary; details: string[] }): ReactNode {
  return (
    <Pressable flexDirection="row" items="center" gap="$md" p="$md" onPress={() => openProfile(user.handle)}>
      <Avatar user={user} />
      <YStack flex={1}>
        <Text variant="cardTitle" numberOfLines={1}>
          {user.displayName}
        </Text>
        <XStack flexWrap="wrap" columnGap="$sm">
          {details.map((detail) => (
            <Text key={detail} variant="caption" maxW="100%" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </XStack>
      </YStack>
    </Pressable>
  );
}

export function PersonRow({ user }: { user: UserSummary & { id: string; reputation?: number } }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const reputation = user.reputation !== undefined && `${formatNumber(user.reputation)} reputation`;
  return (
    <Card flexDirection="row" flexWrap="wrap" items="center" justify="flex-end">
      <View grow={1} shrink={1} flexBasis={MIN_LINK_WIDTH * fontScale}>
        <PersonLink user={user} details={compact([`@${user.handle}`, reputation])} />
      </View>
      <View pr="$md" py="$sm">
        <FollowButton user={user} />
      </View>
    </Card>
  );
}

interface PersonRowByIdProps {
  userId: string;
  freshness?: Freshness;
  /** Shown while the profile is loading or cannot be read. */
  fallback?: ReactNode;
}

export function PersonRowById({ userId, freshness, fallback = null }: PersonRowByIdProps): ReactNode {
  const { value: user, error } = useUser(userId, freshness);
  if (user) return <PersonRow user={user} />;
  const isLoading = user === undefined && !error;
  return fallback ?? (isLoading && <SkeletonBlock height="$settingRow" rounded="$lg" />);
}
