// Gives training the server's own preprocessing: one base64 image per input line, raw pixels on stdout.
import { createInterface } from 'node:readline';
import { preprocessPhoto } from '../../server/src/recognition/preprocess.ts';

for await (const line of createInterface({ input: process.stdin })) {
  process.stdout.write(await preprocessPhoto(Buffer.from(line, 'base64')));
}
