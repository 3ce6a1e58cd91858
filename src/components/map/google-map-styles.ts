import type { MapStyleElement } from 'react-native-maps';

type MapPalette = Record<'land' | 'water' | 'park' | 'road' | 'highway' | 'label', string>;

/** A quiet base map without business labels, so that Backlane's places stand out. */
function createMapStyle({ land, water, park, road, highway, label }: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: label }] },
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createMapStyle({
    land: '#EFEDE4',
    water: '#B7D9E2',
    park: '#CDE3BC',
    road: '#FFFFFF',
    highway: '#FBE3A6',
    label: '#566063',
  }),
  dark: createMapStyle({
    land: '#1B2022',
    water: '#0E252C',
    park: '#1B2D22',
    road: '#2E3638',
    highway: '#424D51',
    label: '#A7B1B3',
  }),
};
