import { useAccountAction } from '@/hooks/use-account-action';
import { useScope } from '@/hooks/use-scope';
import { getReportPath, goBack } from '@/lib/navigation';
import { showInfo } from '@/lib/toast';
import { deletePlace } from '@/store/actions/places';
import type { Place } from '@domain/schemas/place';
import type { ReactNode } from 'react';
import { openPlaceEditor } from '../place-form/open-place-editor';
import { IconButton } from '../ui/icon-button';
import { showMenu } from '../ui/menu';

export function PlaceMenuButton({ place }: { place: Place }): ReactNode {
  const scope = useScope();
  const runAccountAction = useAccountAction();
  const isOwner = place.ownerId === scope.userId;
  const isPublished = place.status === 'published';

  function deleteAndLeave(): void {
    goBack();
    scope.mapSelection.setState({ placeId: null });
    deletePlace(scope, place);
    showInfo('Place deleted');
  }

  function confirmDeletion(): void {
    showMenu({
      title: `Delete “${place.title}”?`,
      message:
        'It leaves the map and everyone’s collections, and its points leave your reputation. This can’t be undone.',
      actions: [{ title: 'Delete place', icon: 'trash', isDestructive: true, onSelect: deleteAndLeave }],
    });
  }

  function showPlaceMenu(): void {
    const openWithAccount = (path: string) => () => runAccountAction({ kind: 'navigate', path });
    showMenu({
      title: place.title,
      actions: [
        isPublished && {
          title: 'Add to a collection',
          icon: 'bookmark',
          onSelect: openWithAccount(`/place/${place.id}/collections`),
        },
        isOwner && { title: 'Edit', icon: 'pencil', onSelect: () => openPlaceEditor(scope, place.id) },
        isOwner && { title: 'Delete', icon: 'trash', isDestructive: true, onSelect: confirmDeletion },
        !isOwner && {
          title: 'Report',
          icon: 'flag',
          onSelect: openWithAccount(getReportPath({ targetType: 'place', targetId: place.id })),
        },
      ],
    });
  }

  return <IconButton isFloating icon="ellipsis" label="More" onPress={showPlaceMenu} />;
}
