import { formatNumber } from '@/lib/format';
import { RADIUS, THEME_COLORS } from '@/tamagui.config';
import type { Pin } from '@domain/map/pin';
import { styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { CATEGORY_ICONS } from '../place/category-label';
import { PlacePhoto } from '../place/place-photo';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const MARKER_SIZE = { position: 18, dot: 30, cluster: 36, photo: 48, selectedPhoto: 62 };
const RING_WIDTH = 2;

const TouchArea = styled(View, {
  minW: '$touch',
  minH: '$touch',
  p: '$xs',
  items: 'center',
  justify: 'center',
  rounded: '$pill',
});
const Disc = styled(View, {
  items: 'center',
  justify: 'center',
  rounded: '$pill',
  borderWidth: RING_WIDTH,
  borderColor: '$white',
});

interface PhotoMarkerProps {
  pin: Pin;
  isSelected: boolean;
  onDisplay(): void;
}

export function DotMarker({ pin }: { pin: Pin }): ReactNode {
  return (
    <TouchArea>
      <Disc
        width={MARKER_SIZE.dot}
        height={MARKER_SIZE.dot}
        style={{ backgroundColor: THEME_COLORS.light[pin.category] }}
      >
        <Icon name={CATEGORY_ICONS[pin.category]} size="xs" color="white" />
      </Disc>
    </TouchArea>
  );
}

export function PhotoMarker({ pin, isSelected, onDisplay }: PhotoMarkerProps): ReactNode {
  const size = isSelected ? MARKER_SIZE.selectedPhoto : MARKER_SIZE.photo;
  return (
    <View p={RING_WIDTH} rounded="$lg" style={{ backgroundColor: THEME_COLORS.light[pin.category] }}>
      <PlacePhoto
        source={pin.thumbnailUrl}
        category={pin.category}
        onDisplay={onDisplay}
        width={size}
        height={size}
        rounded={RADIUS.lg - RING_WIDTH}
        borderWidth={RING_WIDTH}
        borderColor="$white"
      />
    </View>
  );
}

function MarkerNumber({ value }: { value: number }): ReactNode {
  return (
    <Text fontWeight="700" color="$white" maxFontSizeMultiplier={1}>
      {formatNumber(value)}
    </Text>
  );
}

export function ClusterMarker({ count }: { count: number }): ReactNode {
  return (
    <TouchArea bg="$clusterHalo">
      <Disc minW={MARKER_SIZE.cluster} height={MARKER_SIZE.cluster} px="$xs" bg="$cluster">
        <MarkerNumber value={count} />
      </Disc>
    </TouchArea>
  );
}

export function StopMarker({ stopNumber, isDone }: { stopNumber: number; isDone: boolean }): ReactNode {
  return (
    <TouchArea>
      <Disc width={MARKER_SIZE.dot} height={MARKER_SIZE.dot} bg={isDone ? '$scrim' : '$cluster'}>
        {isDone ? <Icon name="check" size="sm" color="white" /> : <MarkerNumber value={stopNumber} />}
      </Disc>
    </TouchArea>
  );
}

export function PositionMarker(): ReactNode {
  return (
    <TouchArea bg="$positionHalo">
      <Disc width={MARKER_SIZE.position} height={MARKER_SIZE.position} bg="$position" />
    </TouchArea>
  );
}
