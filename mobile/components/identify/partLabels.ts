import type { KeyPart } from '@leafmark/domain/key';

export const PART_LABELS: Record<KeyPart, { broadleaf: string; conifer: string; frameHint: string }> = {
  leaf: {
    broadleaf: 'A leaf',
    conifer: 'A sprig',
    frameHint: 'Place one leaf inside the frame on a plain background',
  },
  twig: {
    broadleaf: 'A twig with buds',
    conifer: 'A twig with buds',
    frameHint: 'Fill the frame with the tip of a twig and its buds',
  },
  flower: {
    broadleaf: 'A flower',
    conifer: 'A flower',
    frameHint: 'Fill the frame with a flower or catkin from the same tree',
  },
  fruit: {
    broadleaf: 'The fruit',
    conifer: 'A cone or berry',
    frameHint: 'Fill the frame with a fruit or cone from the same tree',
  },
  bark: {
    broadleaf: 'The bark',
    conifer: 'The bark',
    frameHint: 'Fill the frame with the bark, at about chest height',
  },
};
