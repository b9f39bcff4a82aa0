import type { GameId, PoolId, Subject } from '@leafmark/domain/games';

export const GAME_LABELS: Record<GameId, { title: string; summary: string }> = {
  nameLeaf: { title: 'Name that leaf', summary: 'One leaf, four names. It starts easy and gets harder.' },
  matchPart: {
    title: 'Match the part',
    summary: 'See a fruit or some bark, and pick the leaf from the same tree.',
  },
};

export const POOL_LABELS: Record<PoolId, string> = {
  common: 'Common trees',
  mine: 'My trees',
  all: 'All trees',
};

export const SUBJECT_PROMPTS: Record<Subject, string> = {
  foliage: 'Which tree is this from?',
  fruit: 'Which leaf goes with this fruit?',
  bark: 'Which leaf goes with this bark?',
};
