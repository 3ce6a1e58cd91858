import { useScope } from '@/hooks/use-scope';
import { SHADOW } from '@/tamagui.config';
import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import { pickLatLng } from '@domain/geo/point';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { Frost } from '../ui/frost';
import { useLocate } from './use-locate';

export function ListButtons({ camera }: { camera: Camera }): ReactNode {
  const { mapSelection } = useScope();
  const { locate, isLocating } = useLocate((center) =>
    mapSelection.setState({
      list: { kind: 'near_me', center },
      requestedCamera: { ...center, zoom: ZOOM_LEVELS.neighbourhood },
    }),
  );
  return (
    <XStack gap="$sm" flexWrap="wrap" justify="center" pointerEvents="box-none">
      <Button
        isCompact
        icon="locate-fixed"
        label="Near me"
        isBusy={isLocating}
        boxShadow={SHADOW.floating}
        onPress={locate}
      />
      <Frost>
        <Button
          isCompact
          variant="plain"
          icon="list"
          label="List this area"
          onPress={() =>
            mapSelection.setState({ list: { kind: 'area', center: pickLatLng(camera) }, requestedCamera: camera })
          }
        />
      </Frost>
    </XStack>
  );
}
