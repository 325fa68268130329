import { execFileSync } from 'node:child_process';

function computeResultsInZone(deviceZone) {
  const script = require.resolve('../dev/testing/printEngineResults');
  const output = execFileSync(process.execPath, ['--require', '@babel/register', script], {
    env: { ...process.env, TZ: deviceZone },
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}

test('the device zone changes no result', () => {
  const expected = computeResultsInZone('UTC');

  expect(expected).toHaveLength(60);
  expect(computeResultsInZone('Europe/Helsinki')).toEqual(expected);
  expect(computeResultsInZone('Atlantic/Azores')).toEqual(expected);
  expect(computeResultsInZone('Pacific/Auckland')).toEqual(expected);
});
