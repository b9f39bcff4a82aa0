import { parseArgs } from 'node:util';
import { buildPhoneRuntime, buildWebWorkers } from './buildWorkers.ts';

// Each option is an output directory.
const { values } = parseArgs({ options: { web: { type: 'string' }, phone: { type: 'string' } } });

if (values.web) await buildWebWorkers(values.web);
if (values.phone) await buildPhoneRuntime(values.phone);
