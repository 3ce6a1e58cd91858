import { useSaveToggle } from '@/hooks/use-saved';
import type { PlaceReference } from '@/store/actions/saved';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';

interface SaveButtonProps {
  place: PlaceReference;
  /** Limits unsaving to this collection. */
  collectionId?: string;
  isFloating?: boolean;
}

export function SaveButton({ place, collectionId, isFloating }: SaveButtonProps): ReactNode {
  const { isSaved, toggleSaved } = useSaveToggle(place, collectionId);
  return (
    <IconButton
      icon="bookmark"
      label={`${isSaved ? 'Unsave' : 'Save'} ${place.title}`}
      iconColor={isSaved ? 'accent' : 'color'}
      isIconFilled={isSaved}
      isFloating={isFloating}
      onPress={toggleSaved}
    />
  );
}
