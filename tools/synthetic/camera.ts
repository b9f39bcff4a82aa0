import type { SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { sampleField } from '../plates/leaf/field.ts';
import { createNoise } from '../plates/noise.ts';
import type { Random } from '../plates/random.ts';

/**
 * Applies a phone camera's exposure, white balance, vignette, noise, blur and JPEG compression.
 * `dappling` is the amplitude of patchy sunlight, from 0 to 1.
 */
export function encodePhoto(context: SKRSContext2D, dappling: number, random: Random): Promise<Buffer> {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  const noise = createNoise(random);
  const exposure = 1.1 - 0.4 * random.next() ** 2 + dappling * 0.6;
  const vignette = random.sampleRange(0, 0.5);
  const illumination = sampleField({ width, height }, 8, (x, y) => {
    const falloff = vignette * ((x / width - 0.5) ** 2 + (y / height - 0.5) ** 2);
    return (
      exposure *
      (1 -
        falloff +
        0.06 * noise.sample2D(x / 400, y / 400) +
        dappling * noise.sampleFractal2D(x / 110, y / 110, 3))
    );
  });
  const temperature = random.sampleJitter(0.07) * random.next();
  const gains = [1 + temperature, 1 + random.sampleJitter(0.02), 1 - temperature * 1.4];
  const saturation = random.sampleRange(0.65, 1.05);
  const noiseAmplitude = random.sampleRange(0.5, 5);
  illumination.forEach((level, index) => {
    const offset = index * 4;
    const luma = 0.3 * data[offset]! + 0.59 * data[offset + 1]! + 0.11 * data[offset + 2]!;
    const grain = random.sampleJitter(noiseAmplitude);
    for (let channel = 0; channel < 3; channel++) {
      data[offset + channel] =
        (luma + (data[offset + channel]! - luma) * saturation) * level * gains[channel]! + grain;
    }
  });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .blur(0.3 + 0.7 * random.next() ** 3)
    .jpeg({ quality: random.sampleInteger(72, 92) })
    .toBuffer();
}
