import XmlBuilder from 'fast-xml-builder';

/** Characters that XML 1.0 forbids even when they are escaped. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** About one centimeter. */
const COORDINATE_DECIMALS = 7;

/** Serializes `root` as an XML document. A key that starts with "@" is an attribute. */
export function buildXmlDocument(root: Record<string, unknown>): string {
  const builder = new XmlBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });
  const xml = builder.build({ '?xml': { '@version': '1.0', '@encoding': 'UTF-8' }, ...root });
  return xml.replace(ILLEGAL_CHARACTERS, '');
}

/** Never uses exponent notation, which `xsd:decimal` forbids. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMALS);
}
