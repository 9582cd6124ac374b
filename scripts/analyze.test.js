// `npm run analyze`, run as a process on files that the test draws.
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { drawStripes } from '../tests/support/inputImages';
import { GUIDE_TYPES } from '../src/constants/identifiers';

let directory;
const records = {};

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'underpaint-test-'));
  const inputs = {
    redAndYellow: await drawStripes(['#FF0000', '#FFFF00']),
    text: 'This is not an image file.',
    white: await drawStripes(['#FFFFFF'], { format: 'jpeg' }),
    black: await drawStripes(['#000000'], { format: 'jpeg' }),
    singlePixel: await drawStripes(['#3366CC'], { width: 1, height: 1 }),
    strip: await drawStripes(['#3366CC'], { width: 3, height: 9000 }),
  };
  const filePaths = [];
  for (const [name, contents] of Object.entries(inputs)) {
    filePaths.push(path.join(directory, name));
    await writeFile(path.join(directory, name), contents);
  }
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'analyze', '--', ...filePaths]);
  for (const line of stdout.trim().split('\n')) {
    const record = JSON.parse(line);
    records[path.basename(record.filePath)] = record;
  }
});

afterAll(() => rm(directory, { recursive: true }));

test('prints the size, both kinds of value bands and all ten guides', () => {
  const record = records.redAndYellow;
  expect(record).toMatchObject({ width: 160, height: 120 });
  expect(record.valueBands.map((band) => band.areaFraction)).toEqual([0.5, 0.5]);
  expect(record.naturalValueBands).toEqual(record.valueBands);
  expect(record.compositionMatches).toHaveLength(GUIDE_TYPES.length);
});

test('reports red beside yellow as those two colors, not as orange', () => {
  const hexColors = records.redAndYellow.palette.map(({ hex }) => hex);
  expect(hexColors.sort()).toEqual(['#FF0000', '#FFFF00']);
});

test.each([
  ['white', '#FFFFFF'],
  ['black', '#000000'],
  ['singlePixel', '#3366CC'],
  ['strip', '#3366CC'],
])('analyses the flat image %s as the one color %s', (name, hex) => {
  expect(records[name].palette).toMatchObject([{ hex, weight: 1 }]);
});

test('prints an error record for an unreadable file', () => {
  expect(records.text).toEqual({ filePath: expect.any(String), error: "This file can't be read" });
});

test('leaves its input files in place and adds none', async () => {
  expect((await readdir(directory)).sort()).toEqual(Object.keys(records).sort());
});
