import { CATEGORY_LABELS } from '@/lib/labels';
import type { Category } from '@domain/schemas/place';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/text';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  nature: 'trees',
  cafe_bar: 'coffee',
  stay: 'bed',
  story_spot: 'book-open',
  corner: 'door-open',
};

interface CategoryLabelProps {
  category: Category;
  details: string;
  /** Shortens `details` instead of wrapping them. */
  isSingleLine?: boolean;
}

export function CategoryLabel({ category, details, isSingleLine }: CategoryLabelProps): ReactNode {
  return (
    <XStack items="center" columnGap="$sm" flexWrap={isSingleLine ? 'nowrap' : 'wrap'}>
      <XStack items="center" gap="$xs">
        <Icon name={CATEGORY_ICONS[category]} size="xs" color={category} />
        <Text variant="caption" fontWeight="600" color={`$${category}`}>
          {CATEGORY_LABELS[category]}
        </Text>
      </XStack>
      {details ? (
        <Text variant="caption" maxW="100%" shrink={1} numberOfLines={isSingleLine ? 1 : undefined}>
          {details}
        </Text>
      ) : null}
    </XStack>
  );
}
