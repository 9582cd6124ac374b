// Builds src/content/pigments.json from a CSV file with the columns name, colorIndex, L, a, b, hex.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = path.join(__dirname, '../src/content/pigments.json');

const createPigmentId = (name) =>
  name
    .toLowerCase()
    .replaceAll("'", '')
    .match(/[a-z0-9]+/g)
    .join('-');

function formatColorIndex(colorIndex) {
  if (colorIndex.includes('+')) return 'Mixture';
  // A pigment without a generic name has only its constitution number.
  return /^\d+$/.test(colorIndex) ? `CI ${colorIndex}` : colorIndex;
}

const createPigment = (row) => ({
  id: createPigmentId(row.name),
  name: row.name,
  hex: row.hex,
  lab: [row.L, row.a, row.b].map(Number),
  colorIndex: formatColorIndex(row.colorIndex),
});

async function buildPigmentTable(csvPath) {
  if (!csvPath) throw new Error('Usage: npx tsx scripts/buildPigmentTable.js <pigments.csv>');
  const pigments = parse(readFileSync(csvPath), { columns: true }).map(createPigment);
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(pigments), options));
}

buildPigmentTable(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
