import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

interface IconSpec {
  fileName: string;
  sizePixels: number;
  /** The height of the mark as a fraction of the image height. */
  markScale: number;
  pinColor: string;
  sunColor: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');

// The mark is a map pin with an archway, through which a lane winds towards the sun. It fills a 100 × 100 box.
const PIN_PATH = 'M47 98.8C36 88 9 66 9 41a41 41 0 0 1 82 0C91 66 64 88 53 98.8Q50 101.2 47 98.8Z';
const ARCHWAY_PATH =
  'M25 68V41a25 25 0 0 1 50 0V68H62C72 59 64 54.5 55 52C49 50.3 50 48 56 45.5H50C38 48 36 52 43 55.5C52 60 40 65 28 68Z';
const SUN_PATH = 'M37 42a13 13 0 0 1 26 0Z';

const ACCENT_COLOR = '#0B6E75';
const DARK_ACCENT_COLOR = '#5CC8CF';
const SUN_COLOR = '#FFBE4D';
const COLORS_ON_ACCENT = { pinColor: '#FFF8EA', sunColor: SUN_COLOR };
/** Android keeps a centered circle of 66/108 of an adaptive icon visible under every mask. */
const ADAPTIVE_MARK_SCALE = 0.48;

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizePixels: 1024, markScale: 0.72, ...COLORS_ON_ACCENT, backgroundColor: ACCENT_COLOR },
  { fileName: 'favicon.png', sizePixels: 64, markScale: 0.86, ...COLORS_ON_ACCENT, backgroundColor: ACCENT_COLOR },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: ADAPTIVE_MARK_SCALE, ...COLORS_ON_ACCENT },
  {
    fileName: 'monochrome-icon.png',
    sizePixels: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    pinColor: '#FFFFFF',
    sunColor: '#FFFFFF',
  },
  { fileName: 'splash-icon.png', sizePixels: 1024, markScale: 0.8, pinColor: ACCENT_COLOR, sunColor: SUN_COLOR },
  {
    fileName: 'splash-icon-dark.png',
    sizePixels: 1024,
    markScale: 0.8,
    pinColor: DARK_ACCENT_COLOR,
    sunColor: SUN_COLOR,
  },
];

function createIconSvg({ sizePixels, markScale, pinColor, sunColor }: IconSpec): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
      <path d="${PIN_PATH}${ARCHWAY_PATH}" fill="${pinColor}" fill-rule="evenodd"/>
      <path d="${SUN_PATH}" fill="${sunColor}"/>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const spec of ICON_SPECS) {
    const image = sharp(Buffer.from(createIconSvg(spec)));
    // Flattening also removes the alpha channel, which the App Store rejects in an app icon.
    if (spec.backgroundColor) image.flatten({ background: spec.backgroundColor });
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, spec.fileName));
  }
}

void generateIcons();
