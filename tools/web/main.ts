import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildWebApp, MOBILE_DIRECTORY } from './buildWebApp.ts';

const { values } = parseArgs({
  options: { output: { type: 'string', default: path.join(MOBILE_DIRECTORY, 'dist') } },
});

console.log('Building the web app…');
await buildWebApp(values.output);
console.log(`Wrote ${values.output}`);
