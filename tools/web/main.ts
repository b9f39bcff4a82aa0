import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildWebApp, MOBILE_DIRECTORY } from './buildWebApp.ts';

const { values } = parseArgs({
  options: { output: { type: 'string', default: path.join(MOBILE_DIRECTORY, 'dist') } },
});

console.log('Building the web app…');
// Metro's cache would keep the previous values of the inlined EXPO_PUBLIC_ variables.
await buildWebApp(values.output, ['--clear']);
console.log(`Wrote ${values.output}`);
