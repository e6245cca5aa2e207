import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_BYTE_COUNT = 6_500_000;

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];

  describe(`the ${platform} export`, () => {
    test('contains src/ and nothing from dev/ or tests/', () => {
      const topLevelNames = readJson(`${bundle}.map`).sources.map((source) => source.split('/')[1]);
      const projectNames = ['src', 'dev', 'tests'].filter((name) => topLevelNames.includes(name));
      assert.deepEqual(projectNames, ['src']);
    });

    test('is at most 6.5 MB of bytecode and assets', (context) => {
      const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
      const byteCount = [...filePaths]
        .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
        .reduce((sum, size) => sum + size);
      context.diagnostic(`${platform}: ${byteCount} bytes`);
      assert.ok(byteCount <= MAX_BYTE_COUNT, `byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`);
    });
  });
}
