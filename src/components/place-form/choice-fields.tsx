import { CATEGORY_LABELS } from '@/lib/labels';
import { CATEGORIES, MOODS } from '@domain/schemas/place';
import { XStack } from '@tamagui/stacks';
import { capitalize, xor } from 'lodash-es';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CATEGORY_ICONS } from '../place/category-label';
import { Chip } from '../ui/chip';
import { Field } from '../ui/field';
import type { PlaceForm } from './use-place-form';

export function CategoryField({ form }: { form: PlaceForm }): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'category' }).field;
  return (
    <Field label="Category">
      <XStack role="radiogroup" aria-label="Category" flexWrap="wrap" columnGap="$sm">
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={CATEGORY_ICONS[category]}
            iconColor={category}
            label={CATEGORY_LABELS[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </XStack>
    </Field>
  );
}

export function MoodField({ form }: { form: PlaceForm }): ReactNode {
  // Moods count towards the tag limit, which is reported on `tagText`.
  const { value, onChange } = useController({
    control: form.control,
    name: 'moods',
    rules: { deps: ['tagText'] },
  }).field;
  return (
    <Field label="Mood (optional)">
      <XStack flexWrap="wrap" columnGap="$sm">
        {MOODS.map((mood) => (
          <Chip
            key={mood}
            label={capitalize(mood)}
            isSelected={value.includes(mood)}
            onPress={() => onChange(xor(value, [mood]))}
          />
        ))}
      </XStack>
    </Field>
  );
}
