import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildEntries } from './towns/build-entries';
import { encodeTownFile } from './towns/encode-town-file';
import { loadRegionNames, loadSettlements } from './towns/geonames';

const OUTPUT_PATH = path.join(__dirname, '../assets/towns.json');

const entries = buildEntries(loadSettlements(), loadRegionNames());
const json = `${JSON.stringify(encodeTownFile(entries), null, 2)}\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${entries.length} rows (${Buffer.byteLength(json)} bytes) to ${OUTPUT_PATH}`);
