// Checks the output of `npm run export:native`.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const bundlePath = path.join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc')),
  );
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle is ${size} bytes, above ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`);
}
