import { MAP_LAYERS } from '@/services/contracts/map-view';
import { usePreferences } from '@/store/use-preferences';
import { capitalize } from 'lodash-es';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';
import { showMenu } from '../ui/menu';

function showLayerMenu(): void {
  showMenu({
    title: 'Map layer',
    actions: MAP_LAYERS.map((mapLayer) => ({
      title: capitalize(mapLayer),
      isChecked: mapLayer === usePreferences.getState().mapLayer,
      onSelect: () => usePreferences.setState({ mapLayer }),
    })),
  });
}

export function LayerButton(): ReactNode {
  return <IconButton isFloating icon="layers" label="Layers" onPress={showLayerMenu} />;
}
