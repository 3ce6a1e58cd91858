import { useRecords } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { formatCount, formatNumber, formatTimeAgo } from '@/lib/format';
import { openTab } from '@/lib/navigation';
import type { AreaDownload, OfflineArea } from '@/store/account/offline-areas';
import { fitCamera, ZOOM_LEVELS } from '@domain/geo/camera';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { List } from '../ui/list';
import { showMenu } from '../ui/menu';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

function describeArea({ placeIds, completedAt }: OfflineArea, download: AreaDownload | undefined): string {
  if (download?.status === 'running')
    return `Downloading ${formatNumber(download.doneCount)} of ${formatNumber(download.totalCount)}`;
  return `${formatCount(placeIds.length, 'place')} · ${completedAt ? `updated ${formatTimeAgo(completedAt)}` : 'not finished'}`;
}

function OfflineAreaCard({ area }: { area: OfflineArea }): ReactNode {
  const { offlineAreas, mapSelection } = useScope();
  const download = useStore(offlineAreas.downloads, (downloads) => downloads[area.id]);
  const window = useWindowDimensions();
  const downloadArea = (): Promise<void> => offlineAreas.downloadArea(area);

  function showOnMap(): void {
    mapSelection.setState({
      requestedCamera: fitCamera(area.bounds, window, ZOOM_LEVELS.max),
      placeId: null,
      list: null,
    });
    openTab('/');
  }

  function confirmRemoval(): void {
    showMenu({
      title: `Remove ${area.name} from this phone?`,
      message: 'Saved places stay. You need a connection to download it again.',
      actions: [
        { title: 'Remove area', icon: 'trash', isDestructive: true, onSelect: () => offlineAreas.removeArea(area.id) },
      ],
    });
  }

  function showAreaMenu(): void {
    showMenu({
      title: area.name,
      actions: [
        { title: 'Refresh', icon: 'refresh-cw', onSelect: downloadArea },
        { title: 'Remove', icon: 'trash', isDestructive: true, onSelect: confirmRemoval },
      ],
    });
  }

  return (
    <Card>
      <Row
        icon="map"
        title={area.name}
        description={describeArea(area, download)}
        trailing={<IconButton icon="ellipsis" label={`More for ${area.name}`} onPress={showAreaMenu} />}
        onPress={showOnMap}
      />
      {(download || !area.completedAt) && (
        <YStack px="$lg" pb="$md" gap="$md">
          {download?.status === 'running' ? (
            <>
              <ProgressBar label="Download" value={download.doneCount} max={download.totalCount} />
              <Button isCompact variant="neutral" label="Cancel" onPress={() => offlineAreas.cancelDownload(area.id)} />
            </>
          ) : (
            <>
              <Notice tone="error" message={download && FAILURE_MESSAGES[download.failureCode]} />
              <Button isCompact variant="secondary" label="Resume" onPress={downloadArea} />
            </>
          )}
        </YStack>
      )}
    </Card>
  );
}

function openAreaPicker(): void {
  router.navigate('/keep-offline');
}

export function OfflineAreaList(): ReactNode {
  const areas = useRecords(useScope().offlineAreas);
  const bottomInset = useTabBarInset();
  return (
    <List
      source={{ items: areas }}
      renderItem={(area) => <OfflineAreaCard area={area} />}
      header={
        areas.length > 0 && (
          <XStack items="center" gap="$sm" pl="$xs">
            <Text variant="caption" flex={1}>
              Pins, search and stories work offline in these areas. The streets are not included.
            </Text>
            <Button isCompact variant="plain" px="$xs" icon="plus" label="Add area" onPress={openAreaPicker} />
          </XStack>
        )
      }
      empty={
        <EmptyState
          icon="download"
          title="No offline areas yet"
          message="Keep a town’s places on your phone before you travel without data."
          action={{ label: 'Choose an area', onPress: openAreaPicker }}
        />
      }
      bottomInset={bottomInset}
    />
  );
}
