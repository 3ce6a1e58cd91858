import { formatInitials } from '@/lib/format';
import { AVATAR_SIZE } from '@/tamagui.config';
import type { UserSummary } from '@domain/schemas/user';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { ImageLayer } from '../ui/image-layer';
import { Text } from '../ui/text';

interface AvatarProps {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  size?: keyof typeof AVATAR_SIZE;
}

export function Avatar({ user, size = 'md' }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      width={AVATAR_SIZE[size]}
      height={AVATAR_SIZE[size]}
      rounded="$pill"
      bg="$accentSoft"
      items="center"
      justify="center"
      overflow="hidden"
    >
      <Text variant={size === 'lg' ? 'display' : 'label'} color="$accent" maxFontSizeMultiplier={1}>
        {formatInitials(user.displayName)}
      </Text>
      {user.avatarUrl && <ImageLayer source={user.avatarUrl} />}
    </View>
  );
}
