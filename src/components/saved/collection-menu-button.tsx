import { useScope } from '@/hooks/use-scope';
import { goBack } from '@/lib/navigation';
import { showFailure } from '@/lib/toast';
import { shareTextFile } from '@/store/actions/device-files';
import { deleteCollection, listCollectionPlaces } from '@/store/actions/saved';
import {
  EXPORT_FORMATS,
  exportCollection,
  type ExportFormat,
  getExportFileName,
} from '@domain/export/export-collection';
import type { Collection } from '@domain/schemas/saved';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';
import { showMenu } from '../ui/menu';

const FORMAT_USES: [ExportFormat, string][] = [
  ['gpx', 'For OsmAnd and sports watches'],
  ['kml', 'For Organic Maps and Google Earth'],
  ['geojson', 'For mapping tools'],
];

export function CollectionMenuButton({
  collection,
  placeCount,
}: {
  collection: Collection;
  placeCount: number;
}): ReactNode {
  const scope = useScope();
  const path = `/collection/${collection.id}` as const;

  function shareExport(format: ExportFormat): Promise<void> {
    const text = exportCollection(format, collection.name, listCollectionPlaces(scope, collection.id));
    const fileName = getExportFileName(format, collection.name);
    return shareTextFile(scope, { fileName, text, mimeType: EXPORT_FORMATS[format].mimeType }).catch(showFailure);
  }

  function showExportMenu(): void {
    showMenu({
      title: 'Export as',
      actions: FORMAT_USES.map(([format, description]) => ({
        title: EXPORT_FORMATS[format].label,
        description,
        onSelect: () => shareExport(format),
      })),
    });
  }

  function deleteAndLeave(): void {
    goBack();
    deleteCollection(scope, collection);
  }

  function confirmDeletion(): void {
    showMenu({
      title: `Delete “${collection.name}”?`,
      message: 'Its places stay on the map and in your other collections. This can’t be undone.',
      actions: [{ title: 'Delete collection', icon: 'trash', isDestructive: true, onSelect: deleteAndLeave }],
    });
  }

  function showCollectionMenu(): void {
    showMenu({
      title: collection.name,
      actions: [
        placeCount > 1 && {
          title: 'Reorder places',
          icon: 'arrow-up-down',
          onSelect: () => router.navigate(`${path}/reorder`),
        },
        placeCount > 0 && { title: 'Export', icon: 'file-down', onSelect: showExportMenu },
        !collection.isDefault && { title: 'Rename', icon: 'pencil', onSelect: () => router.navigate(`${path}/rename`) },
        !collection.isDefault && { title: 'Delete', icon: 'trash', isDestructive: true, onSelect: confirmDeletion },
      ],
    });
  }

  const hasActions = placeCount > 0 || !collection.isDefault;
  return hasActions && <IconButton icon="ellipsis" label="More" onPress={showCollectionMenu} />;
}
