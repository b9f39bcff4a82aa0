import { SPECIES } from '@leafmark/domain/catalogue';
import backgroundBad from '../../assets/help/background-bad.webp';
import backgroundGood from '../../assets/help/background-good.webp';
import distanceBad from '../../assets/help/distance-bad.webp';
import distanceGood from '../../assets/help/distance-good.webp';
import lightBad from '../../assets/help/light-bad.webp';
import lightGood from '../../assets/help/light-good.webp';
import wholeBad from '../../assets/help/whole-bad.webp';
import wholeGood from '../../assets/help/whole-good.webp';

export const PHOTO_TIPS = [
  {
    title: 'One leaf, plain background',
    text: 'Lay a typical, full-grown leaf flat and face up. White paper is ideal.',
    good: { source: backgroundGood, caption: 'On its own' },
    bad: { source: backgroundBad, caption: 'Among others' },
  },
  {
    title: 'Fill the frame',
    text: 'Hold the phone straight above, close enough to see the veins and teeth.',
    good: { source: distanceGood, caption: 'Close up' },
    bad: { source: distanceBad, caption: 'Too far away' },
  },
  {
    title: 'Show the whole leaf',
    text: 'Include the stalk. On ash, rowan or horse chestnut, all the leaflets together make one leaf. For a conifer, show a short sprig.',
    good: { source: wholeGood, caption: 'Tip to stalk' },
    bad: { source: wholeBad, caption: 'Cut off' },
  },
  {
    title: 'Even light, steady hands',
    text: 'Open shade beats bright sun. Wait a moment for the camera to focus.',
    good: { source: lightGood, caption: 'Sharp and clear' },
    bad: { source: lightBad, caption: 'Dark, blurred' },
  },
];

export const QUESTIONS = [
  {
    question: 'Does it work without signal?',
    answer:
      'The guide, tree key, games, collection and map pins all do. Naming a photo needs a connection, so it’s saved as a pending find and gets its matches when you’re back online.\n\nIn a browser, leave Leafmark open online for a few minutes the first time, so that it can save the pictures.',
  },
  {
    question: 'What if none of the matches looks right?',
    answer: `Try another leaf from the same tree, or use the tree key. The guide has ${SPECIES.length} trees, so a rare garden tree may not be among them. “None match” keeps the find, and you can name it later.`,
  },
  {
    question: 'What does the percentage mean?',
    answer:
      'It’s how strongly the model favours that tree for your photo. A high score can still be wrong, especially between close relatives. Open the match and check “How to be sure”.',
  },
  {
    question: 'Can I identify a tree in winter?',
    answer:
      'Evergreens work all year. For bare trees, try a whole fallen leaf, then compare the bark, buds and fruit in the guide. A fallen leaf may have blown from another tree.',
  },
  {
    question: 'Why is a find missing from the map?',
    answer:
      'It has no pin. Location may have been off, or a photo from your gallery may not have recorded where it was taken. Open the find and choose “Add a pin”.',
  },
  {
    question: 'Why hasn’t my find been shared?',
    answer:
      'A find is sent once sharing is on for it, it has a species, you’re signed in and there’s a connection. Open the find: its Sharing section says what it’s waiting for.',
  },
  {
    question: 'How do I move to a new phone?',
    answer:
      'In Settings, choose “Save a backup” and send the file to the new phone. Then choose “Restore a backup” there. Signing in brings back only the finds you’ve shared, at the precision you shared them.',
  },
  {
    question: 'Could I lose my finds?',
    answer:
      'Yes, if you uninstall Leafmark or clear your browser’s data. Some browsers also clear sites you haven’t visited for a while, so add Leafmark to your home screen before you start collecting, and save a backup now and then.',
  },
  {
    question: 'Can I send my records to iRecord?',
    answer:
      'Choose “Export as CSV” in Settings. The file has the species, date and grid reference columns that iRecord’s import asks for. Remove any rows without a species or a position first.',
  },
];
