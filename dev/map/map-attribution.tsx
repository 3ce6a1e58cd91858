import type { CSSProperties, ReactNode } from 'react';
import type { MapPalette } from './map-palettes';

const STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  margin: '3px 10px',
  padding: '0 4px',
  borderRadius: 4,
  font: '9px/13px system-ui, sans-serif',
  pointerEvents: 'none',
};

export function MapAttribution({ palette, bottom }: { palette: MapPalette; bottom: number }): ReactNode {
  return (
    <div style={{ ...STYLE, bottom, color: palette.label, background: palette.land }}>
      © OpenStreetMap contributors · GeoNames · Natural Earth
    </div>
  );
}
