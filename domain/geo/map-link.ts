import type { LatLng } from './point';

const LINK = /https?:\/\/|\bgeo:[-\d]|\.(?:com|org|gl)\/|\.[a-z]{2}\/maps\b/i;
const ESCAPED_ASCII = /%[2-7][0-9a-f]/gi;

const DEGREES = '(-?\\d+(?:\\.\\d+)?)';
/** The lookahead rejects an address such as "q=12,14+High+Street". */
const PAIR = `${DEGREES},[+ ]*${DEGREES}(?=$|[\\s,;/?&#(]|\\+\\()`;

/** Each captures latitude, then longitude. A link can hold both a marker and a view center: markers come first. */
const POSITION_PATTERNS = [
  // Google Maps place. Earlier pairs in the same link are places that were opened before it.
  `^[^]*!3d${DEGREES}!4d${DEGREES}`,
  // OpenStreetMap marker, with its two parameters in either order.
  `^(?=[^]*[?&]mlat=${DEGREES})(?=[^]*[?&]mlon=${DEGREES})`,
  // Google Maps, Apple Maps and Android geo: markers.
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  // "geo:0,0?q=…" is Android's form for a search without a position.
  `geo:(?!0,0\\?)${PAIR}`,
  // View centers.
  `(?:/@|[?&](?:ll|center)=)${PAIR}`,
  `[#&]map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function containsLink(text: string): boolean {
  return LINK.test(text);
}

/** Returns the position in the map link or geo: URI in `text`, without a range check. */
export function readLinkPosition(text: string): LatLng | null {
  const decodedText = text.replace(/%20/g, '+').replace(ESCAPED_ASCII, decodeURIComponent);
  for (const pattern of POSITION_PATTERNS) {
    const match = pattern.exec(decodedText);
    if (match) return { lat: Number(match[1]), lng: Number(match[2]) };
  }
  return null;
}
