// Gives training the server's own preprocessing: "SIZE_PX BASE64_IMAGE" per input line, raw pixels on stdout.
import { createInterface } from 'node:readline';
import { preprocessPhoto } from '../../server/src/recognition/preprocess.ts';

for await (const line of createInterface({ input: process.stdin })) {
  const [sizePx, image = ''] = line.split(' ');
  process.stdout.write(await preprocessPhoto(Buffer.from(image, 'base64'), Number(sizePx)));
}
