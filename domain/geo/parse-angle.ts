/** One latitude or longitude as written, before any range check. */
export interface Angle {
  isNegative: boolean;
  degrees: number;
  minutes: number;
  seconds: number;
  /** An uppercase letter, or '' when none was written. */
  hemisphere: string;
}

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const HEMISPHERE = '([NSEWO]?)';
const MINUTES_AND_SECONDS = `(?:(?:° ?|[: ])${NUMBER}(?:(?:' ?|[: ])${NUMBER}"?|')?|°)?`;
const ANGLE = new RegExp(`^${HEMISPHERE} ?([+-]?)${NUMBER}${MINUTES_AND_SECONDS} ?${HEMISPHERE}$`);

/** Uppercases `text`, drops brackets and end punctuation, and maps typographic symbols to those of `parseAngle`. */
export function normalizeAngleSymbols(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\p{Cf}()[\]{}]/gu, '')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (hemisphere) => hemisphere[0])
    .replace(/\s+/g, ' ')
    .replace(/ (?=[°'"])/g, '')
    .trim()
    .replace(/[.,;]$/, '');
}

/** Parses decimal degrees or degrees, minutes and seconds. `text` must come from `normalizeAngleSymbols`. */
export function parseAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix + suffix;
  const components = [degreesText, minutesText, secondsText].filter(Boolean);

  const hasInnerFraction = components.slice(0, -1).some((component) => /[.,]/.test(component));
  // Without a degree sign or a hemisphere, "21 34 56" is more likely a phone number.
  const hasUnmarkedMinutes = components.length > 1 && hemisphere === '' && !text.includes('°');
  if (hemisphere.length > 1 || hasInnerFraction || hasUnmarkedMinutes) return null;

  const [degrees, minutes = 0, seconds = 0] = components.map((component) => Number(component.replace(',', '.')));
  return { isNegative: sign === '-', degrees, minutes, seconds, hemisphere };
}

export function getSignedDegrees({ isNegative, degrees, minutes, seconds, hemisphere }: Angle): number {
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isSouthOrWest = isNegative || hemisphere === 'S' || hemisphere === 'W';
  return isSouthOrWest && magnitude > 0 ? -magnitude : magnitude;
}
