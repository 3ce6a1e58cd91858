import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useLastCamera } from '@/hooks/use-last-camera';
import { useMapViewport } from '@/hooks/use-map-viewport';
import { formatCoordinates } from '@/lib/format';
import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import { type LatLng, pickLatLng } from '@domain/geo/point';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { LayerButton } from '../map/layer-button';
import { MapCanvas } from '../map/map-canvas';
import { useLocate } from '../map/use-locate';
import { SearchResults } from '../search/search-results';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { BottomBar } from '../ui/scroll-content';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';

interface PinPickerProps {
  initialPosition: LatLng | null;
  onConfirm(position: LatLng): void;
  onClose(): void;
}

/** A pin whose tip marks the center of the map under it. */
function CenterPin(): ReactNode {
  return (
    <View position="absolute" l={0} r={0} b="50%" items="center" pointerEvents="none">
      <View bg="$cluster" rounded="$pill" p="$sm" borderWidth={2} borderColor="$white">
        <Icon name="map-pin" color="white" />
      </View>
      <View width={2} height={16} bg="$accent" />
    </View>
  );
}

export function PinPicker({ initialPosition, onConfirm, onClose }: PinPickerProps): ReactNode {
  const lastCamera = useLastCamera();
  const viewport = useMapViewport(initialPosition ? { ...initialPosition, zoom: ZOOM_LEVELS.building } : lastCamera);
  const [text, setText] = useState('');
  const { locate, isLocating } = useLocate((position) => movePin({ ...position, zoom: ZOOM_LEVELS.building }));
  useHardwareBack(onClose);

  function movePin(camera: Camera): void {
    Keyboard.dismiss();
    setText('');
    // Set at once, so that confirming during the animation takes the target.
    viewport.setCamera(camera);
    viewport.moveCamera(camera);
  }

  return (
    <Screen
      title={<SearchField label="Search or paste coordinates" value={text} onChangeText={setText} />}
      onBack={onClose}
    >
      <View flex={1}>
        <View flex={1}>
          <MapCanvas viewport={viewport} onPress={(point) => movePin({ ...point, zoom: viewport.camera.zoom })} />
          <CenterPin />
          <YStack position="absolute" t="$md" r="$md" gap="$sm">
            <LayerButton />
            <IconButton
              isFloating
              icon="locate-fixed"
              label="Go to my position"
              disabled={isLocating}
              onPress={locate}
            />
          </YStack>
        </View>
        <BottomBar>
          <Text variant="caption" text="center">
            {`Move the map until the pin is on the spot.\n${formatCoordinates(viewport.camera)}`}
          </Text>
          <Button label="Use this spot" onPress={() => onConfirm(pickLatLng(viewport.camera))} />
        </BottomBar>
        {text !== '' && (
          <View position="absolute" inset={0} bg="$background">
            <SearchResults
              text={text}
              center={viewport.camera}
              onSelectCamera={movePin}
              onSelectPlace={(place) => movePin({ ...pickLatLng(place), zoom: ZOOM_LEVELS.building })}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
