// Prints the engine's results for a fixed sample of logs. A process cannot change its own zone
// under Jest, so the device-zone test runs this script once per zone.
import * as fc from 'fast-check';

import { evaluateRules, findInfringements } from '../../rules';
import { formatDateTime } from '../../utils/format';
import { ruleInputArbitrary } from './arbitraries';

const results = fc.sample(ruleInputArbitrary, { seed: 561, numRuns: 60 }).map((input) => ({
  evaluation: evaluateRules(input),
  infringements: findInfringements(input),
  times: input.entries.map((entry) => formatDateTime(entry.start, input.profile.timeZone)),
}));

process.stdout.write(JSON.stringify(results));
