import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

extend([mixPlugin]);

/** The colors of one time of day. */
export interface Palette {
  isNight: boolean;
  /** The vertical position of the sun or moon, in scene units. */
  sunY: number;
  zenith: string;
  horizon: string;
  sun: string;
  /** Distant hills and rooftops. */
  haze: string;
  water: string;
  sand: string;
  leaf: string;
  grass: string;
  stone: string;
  /** Silhouettes and shadows. */
  ink: string;
  accent: string;
  /** Lamps and lit windows. */
  glow: string;
  walls: string[];
}

export const PALETTES = {
  morning: {
    isNight: false,
    sunY: 84,
    zenith: '#74BFCD',
    horizon: '#FAEDCE',
    sun: '#FFFBE8',
    haze: '#9CC2C2',
    water: '#3A9AA8',
    sand: '#F2D9A6',
    leaf: '#33775A',
    grass: '#8FB86C',
    stone: '#FCF2DD',
    ink: '#1B3A44',
    accent: '#E2553D',
    glow: '#FFD98A',
    walls: ['#EBA83F', '#E07A5F', '#4F9E9B', '#F0C3A0', '#7FA6C9'],
  },
  noon: {
    isNight: false,
    sunY: 56,
    zenith: '#2F86C9',
    horizon: '#CDEBF0',
    sun: '#FFE9A0',
    haze: '#8DB7D3',
    water: '#1877AE',
    sand: '#F6E2B5',
    leaf: '#24704F',
    grass: '#7DB756',
    stone: '#FFF9EC',
    ink: '#15304F',
    accent: '#EA4F3B',
    glow: '#FFDF8E',
    walls: ['#F5BE45', '#EE8A73', '#3E8FC4', '#74BFA6', '#F3D5C0'],
  },
  golden: {
    isNight: false,
    sunY: 104,
    zenith: '#EFA452',
    horizon: '#FDE7AE',
    sun: '#FFF9DC',
    haze: '#DDA673',
    water: '#3F8C8A',
    sand: '#F0C583',
    leaf: '#4A6738',
    grass: '#A5A447',
    stone: '#FDEBC6',
    ink: '#3A2A26',
    accent: '#C4402B',
    glow: '#FFDB7E',
    walls: ['#D9713C', '#E8AE47', '#4F8C82', '#BE553F', '#E9BE8E'],
  },
  sunset: {
    isNight: false,
    sunY: 128,
    zenith: '#D9586C',
    horizon: '#FFCB85',
    sun: '#FFF3C9',
    haze: '#CB7580',
    water: '#77558C',
    sand: '#F0AF87',
    leaf: '#4A3560',
    grass: '#96607C',
    stone: '#FFDFBF',
    ink: '#2F1E3B',
    accent: '#CC3A48',
    glow: '#FFD47C',
    walls: ['#E67B5B', '#B8566F', '#F0A85F', '#79659B', '#E9A394'],
  },
  dawn: {
    isNight: false,
    sunY: 118,
    zenith: '#9DA6D8',
    horizon: '#FFDCCB',
    sun: '#FFF8EC',
    haze: '#B7A9CF',
    water: '#6F92C0',
    sand: '#F3D3C0',
    leaf: '#3E6D73',
    grass: '#86AD9A',
    stone: '#FFF1E7',
    ink: '#2B3054',
    accent: '#DF5F72',
    glow: '#FFDEA1',
    walls: ['#EC9A9A', '#8792C8', '#F2C287', '#74ABAA', '#C795B8'],
  },
  mist: {
    isNight: false,
    sunY: 88,
    zenith: '#B4D2C3',
    horizon: '#F8F0D9',
    sun: '#EE7F58',
    haze: '#A3C1B2',
    water: '#5B9E98',
    sand: '#E8DAB4',
    leaf: '#2C6355',
    grass: '#79A67D',
    stone: '#FBF5E4',
    ink: '#193533',
    accent: '#D65339',
    glow: '#F9D785',
    walls: ['#D9885F', '#DDB65E', '#5E978B', '#C5695A', '#A9BFA0'],
  },
  dusk: {
    isNight: true,
    sunY: 76,
    zenith: '#33357A',
    horizon: '#F29C8A',
    sun: '#FFEFCF',
    haze: '#8667A0',
    water: '#3E468A',
    sand: '#BE8F9C',
    leaf: '#263C5C',
    grass: '#476481',
    stone: '#EBC9C4',
    ink: '#191837',
    accent: '#E55E5B',
    glow: '#FFCF70',
    walls: ['#B5607C', '#6563A6', '#D58770', '#487C9B', '#94689F'],
  },
  night: {
    isNight: true,
    sunY: 62,
    zenith: '#0E2A47',
    horizon: '#3C8793',
    sun: '#FCF3D2',
    haze: '#2A6079',
    water: '#17506B',
    sand: '#7C9C9F',
    leaf: '#12444C',
    grass: '#2D706B',
    stone: '#CBDCD5',
    ink: '#0A1D2E',
    accent: '#E9704F',
    glow: '#FFCE6B',
    walls: ['#3D7C8D', '#B06E5E', '#4E6C9B', '#B79A62', '#4F9185'],
  },
} satisfies Record<string, Palette>;

/** `ratio` is the share of `to` in the result. */
export function mixColors(from: string, to: string, ratio: number): string {
  return colord(from).mix(to, ratio).toHex();
}
