import type { Category } from '@domain/schemas/place';
import { View, type ViewProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Icon } from '../ui/icon';
import { ImageLayer } from '../ui/image-layer';
import { CATEGORY_ICONS } from './category-label';

interface PlacePhotoProps extends ViewProps {
  source: string | undefined;
  /** A larger version, drawn over `source` once it has loaded. */
  fullSource?: string;
  category: Category | null | undefined;
  onDisplay?(): void;
}

/** A photo that holds its shape and falls back to the category's color and icon. */
export function PlacePhoto({
  source,
  fullSource,
  category,
  onDisplay,
  children,
  ...props
}: PlacePhotoProps): ReactNode {
  return (
    <View bg="$surface" items="center" justify="center" overflow="hidden" {...props}>
      <View position="absolute" inset={0} bg={`$${category ?? 'accent'}`} opacity={0.18} />
      <Icon name={category ? CATEGORY_ICONS[category] : 'image'} size="lg" color={category ?? 'accent'} />
      {source && <ImageLayer source={source} onDisplay={onDisplay} />}
      {fullSource && <ImageLayer source={fullSource} />}
      {children}
    </View>
  );
}
