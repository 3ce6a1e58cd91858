import { useFollowedIds } from '@/hooks/use-relations';
import { CATEGORY_LABELS } from '@/lib/labels';
import type { MapFilter } from '@/store/account/map-selection';
import { SPACE } from '@/tamagui.config';
import { CATEGORIES, MOODS } from '@domain/schemas/place';
import { capitalize, xor } from 'lodash-es';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CATEGORY_ICONS } from '../place/category-label';
import { Chip } from '../ui/chip';
import { showMenu } from '../ui/menu';

export function FilterChips({ filter, onChange }: { filter: MapFilter; onChange(filter: MapFilter): void }): ReactNode {
  const followsAnyone = useFollowedIds().size > 0;

  function showMoodMenu(): void {
    showMenu({
      title: 'What are you in the mood for?',
      actions: [null, ...MOODS].map((mood) => ({
        title: capitalize(mood ?? 'any mood'),
        isChecked: mood === filter.mood,
        onSelect: () => onChange({ ...filter, mood }),
      })),
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{
        paddingHorizontal: SPACE.md,
        paddingTop: SPACE.xs,
        paddingBottom: SPACE.sm,
        gap: SPACE.sm,
      }}
    >
      <Chip
        isFloating
        role="button"
        icon="sparkles"
        label={capitalize(filter.mood ?? 'mood')}
        isSelected={filter.mood !== null}
        onPress={showMoodMenu}
      />
      {(followsAnyone || filter.isFollowingOnly) && (
        <Chip
          isFloating
          icon="users"
          label="Following"
          isSelected={filter.isFollowingOnly}
          onPress={() => onChange({ ...filter, isFollowingOnly: !filter.isFollowingOnly })}
        />
      )}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          isFloating
          icon={CATEGORY_ICONS[category]}
          iconColor={category}
          label={CATEGORY_LABELS[category]}
          isSelected={filter.categories.includes(category)}
          onPress={() => onChange({ ...filter, categories: xor(filter.categories, [category]) })}
        />
      ))}
    </ScrollView>
  );
}
