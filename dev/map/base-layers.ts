import type { LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { MapPalette } from './map-palettes';
import type { TileLayerName } from './tile-schema';

export const BASE_SOURCE_ID = 'base';

type LabelLayout = SymbolLayerSpecification['layout'];
/** Line widths in pixels at zoom levels 10, 14 and 19. */
type LineWidths = [number, number, number];

const ROAD_LABEL: LabelLayout = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-size': 11 };
const DISTRICT_LABEL: LabelLayout = {
  'text-size': 10,
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.1,
  'text-max-width': 7,
  'text-padding': 14,
};
const TOWN_LABEL: LabelLayout = {
  'text-size': ['step', ['get', 'population'], 11, 100_000, 12, 1_000_000, 13],
  'text-padding': 12,
  'symbol-sort-key': ['-', ['get', 'population']],
};

function createFillLayer(layerName: TileLayerName, color: string): LayerSpecification {
  return {
    id: layerName,
    type: 'fill',
    source: BASE_SOURCE_ID,
    'source-layer': layerName,
    paint: { 'fill-color': color },
  };
}

function createLineLayer(layerName: TileLayerName, color: string, widths: LineWidths): LayerSpecification {
  return {
    id: layerName,
    type: 'line',
    source: BASE_SOURCE_ID,
    'source-layer': layerName,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 10, widths[0], 14, widths[1], 19, widths[2]],
    },
  };
}

function createLabelLayer(layerName: TileLayerName, layout: LabelLayout, palette: MapPalette): LayerSpecification {
  return {
    id: `${layerName}-labels`,
    type: 'symbol',
    source: BASE_SOURCE_ID,
    'source-layer': layerName,
    // The style has no glyph URL, so MapLibre draws text with the browser's fonts.
    layout: { 'text-field': ['get', 'name'], 'text-font': ['system-ui'], ...layout },
    paint: {
      'text-color': layerName === 'towns' ? palette.townLabel : palette.label,
      'text-halo-color': palette.land,
      'text-halo-width': 1.2,
    },
  };
}

/** Returns the layers of the base map from bottom to top. */
export function createBaseLayers(palette: MapPalette): LayerSpecification[] {
  return [
    // The land color shows wherever no tile has loaded.
    { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
    createFillLayer('ocean', palette.water),
    createFillLayer('land', palette.land),
    createFillLayer('parks', palette.park),
    createFillLayer('beaches', palette.beach),
    createFillLayer('water', palette.water),
    createLineLayer('streams', palette.water, [0.5, 1.5, 10]),
    createLineLayer('borders', palette.border, [0.8, 1.5, 2]),
    createLineLayer('paths', palette.street, [0, 1, 10]),
    createLineLayer('streets', palette.street, [0.3, 3.5, 44]),
    createLineLayer('avenues', palette.street, [0.9, 5.5, 56]),
    createLineLayer('highways', palette.highway, [1.3, 6.5, 60]),
    { ...createLabelLayer('streets', ROAD_LABEL, palette), minzoom: 14.5 },
    { ...createLabelLayer('avenues', ROAD_LABEL, palette), minzoom: 14 },
    { ...createLabelLayer('highways', ROAD_LABEL, palette), minzoom: 13.5 },
    { ...createLabelLayer('districts', DISTRICT_LABEL, palette), maxzoom: 14.5 },
    createLabelLayer('towns', TOWN_LABEL, palette),
  ];
}
