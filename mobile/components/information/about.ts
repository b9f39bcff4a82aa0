import { SPECIES } from '@leafmark/domain/catalogue';
import type { ArticleSection } from './Article';

export const ABOUT_SECTIONS: ArticleSection[] = [
  {
    title: 'How it’s made',
    icon: 'cog-outline',
    entries: [
      {
        title: 'Matches are suggestions',
        text: `A computer model compares your photo with the ${SPECIES.length} trees in the guide. It can be wrong even when its score is high, and it can’t name any other plant. Check each match against “How to be sure”.`,
      },
      {
        title: 'The text is model-written',
        text: 'An AI language model wrote the descriptions and the tree key’s facts, alongside the published data listed in Credits. No botanist has checked them, so there may be mistakes.',
      },
      {
        title: 'The plates are computer-drawn',
        text: 'A program drew them from each tree’s typical shapes, sizes and colours. They aren’t photographs, and real trees vary with age, season and shade.',
      },
    ],
  },
  {
    title: 'Why your finds matter',
    icon: 'flask-outline',
    entries: [
      {
        title: 'Every tree is a habitat',
        text: 'Street and garden trees are under-recorded, yet insects, birds and fungi depend on them. A shared find becomes an open record that researchers can use to learn what grows where.',
      },
    ],
  },
];
