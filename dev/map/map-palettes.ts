import type { MapLayer, MapViewProps } from '@/services/contracts/map-view';

export interface MapPalette {
  land: string;
  water: string;
  park: string;
  beach: string;
  border: string;
  street: string;
  highway: string;
  label: string;
  townLabel: string;
}

const LIGHT: MapPalette = {
  land: '#F0EDE5',
  water: '#B9DAE2',
  park: '#CFE3BE',
  beach: '#F5E6BE',
  border: '#BDB6AA',
  street: '#FFFFFF',
  highway: '#FCE3A8',
  label: '#63686A',
  townLabel: '#363C3F',
};

const DARK: MapPalette = {
  land: '#1D2326',
  water: '#0D1A22',
  park: '#1F3227',
  beach: '#35352B',
  border: '#4A555B',
  street: '#2F373C',
  highway: '#49535A',
  label: '#98A3A8',
  townLabel: '#CBD3D6',
};

const LIGHT_TERRAIN: MapPalette = {
  land: '#DCE5C3',
  water: '#93C4DC',
  park: '#A9CC8E',
  beach: '#EFDCA4',
  border: '#98946F',
  street: '#F5F4E4',
  highway: '#E6C088',
  label: '#535C42',
  townLabel: '#333B27',
};

const DARK_TERRAIN: MapPalette = {
  land: '#272C1F',
  water: '#10252F',
  park: '#2E4626',
  beach: '#48422B',
  border: '#5E6349',
  street: '#3B402F',
  highway: '#63593B',
  label: '#ADB398',
  townLabel: '#D9DEC6',
};

/** No imagery is available offline, so this layer only borrows its colors. */
const SATELLITE: MapPalette = {
  land: '#4B5040',
  water: '#153B4E',
  park: '#2C4B28',
  beach: '#BBA97E',
  border: '#D5D2BF',
  street: '#76766A',
  highway: '#B3A57F',
  label: '#F2F2EC',
  townLabel: '#FFFFFF',
};

export const MAP_PALETTES: Record<MapLayer, Record<MapViewProps['colorScheme'], MapPalette>> = {
  map: { light: LIGHT, dark: DARK },
  terrain: { light: LIGHT_TERRAIN, dark: DARK_TERRAIN },
  satellite: { light: SATELLITE, dark: SATELLITE },
};
