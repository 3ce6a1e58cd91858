import { useAccountAction } from '@/hooks/use-account-action';
import type { MapViewport } from '@/hooks/use-map-viewport';
import { useScope } from '@/hooks/use-scope';
import { getKeepOfflinePath } from '@/lib/navigation';
import { showFailure, showInfo } from '@/lib/toast';
import { pickRandomPin } from '@/store/actions/surprise';
import { containsPoint } from '@domain/geo/bounds';
import { ZOOM_LEVELS } from '@domain/geo/camera';
import { pickLatLng } from '@domain/geo/point';
import type { MapItem } from '@domain/map/map-items';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';
import { LayerButton } from './layer-button';

interface MapSideButtonsProps {
  viewport: MapViewport;
  items: MapItem[];
  hasSelection: boolean;
}

/** A column at the right edge of its parent. It wraps to the left when a card or a sheet leaves it too little height. */
export function MapSideButtons({ viewport, items, hasSelection }: MapSideButtonsProps): ReactNode {
  const scope = useScope();
  const runAccountAction = useAccountAction();
  const surprise = useMutation({
    mutationFn: () =>
      pickRandomPin(
        scope,
        items.filter((item) => containsPoint(viewport.bounds, item)),
      ),
    onSuccess(pin) {
      if (!pin) return showInfo('There is nothing else to show yet.');
      const requestedCamera = { ...pickLatLng(pin), zoom: ZOOM_LEVELS.district };
      scope.mapSelection.setState({ placeId: pin.id, list: null, requestedCamera });
    },
    onError: showFailure,
  });
  return (
    <YStack
      position="absolute"
      inset={0}
      flexWrap="wrap-reverse"
      content="flex-start"
      gap="$sm"
      pointerEvents="box-none"
    >
      <LayerButton />
      <IconButton
        isFloating
        icon="dices"
        label="Surprise me"
        disabled={surprise.isPending}
        onPress={() => surprise.mutate()}
      />
      {!hasSelection && (
        <IconButton
          isFloating
          icon="download"
          label="Keep this area offline"
          onPress={() => runAccountAction({ kind: 'navigate', path: getKeepOfflinePath(viewport.camera) })}
        />
      )}
    </YStack>
  );
}
