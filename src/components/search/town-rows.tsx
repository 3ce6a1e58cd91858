import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import type { Town } from '@domain/towns/town';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../ui/row';

export interface TownRowsProps {
  title?: string;
  towns: Town[];
  onSelect(camera: Camera): void;
  renderTrailing?(town: Town, camera: Camera): ReactNode;
}

export function TownRows({ title, towns, onSelect, renderTrailing }: TownRowsProps): ReactNode {
  if (towns.length === 0) return null;
  return (
    <RowGroup title={title}>
      {towns.map((town) => {
        const isCountry = town.context === '';
        const camera = { lat: town.lat, lng: town.lng, zoom: ZOOM_LEVELS[isCountry ? 'country' : town.kind] };
        return (
          <Row
            key={town.id}
            icon={town.kind === 'region' ? 'map' : 'building'}
            title={town.name}
            description={town.context}
            trailing={renderTrailing?.(town, camera)}
            onPress={() => onSelect(camera)}
          />
        );
      })}
    </RowGroup>
  );
}
