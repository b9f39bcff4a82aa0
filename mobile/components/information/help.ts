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
      'Yes. Photos are identified on your device, and the guide, tree key, games, collection and map pins all work too.\n\nIn a browser, leave Leafmark open online for a few minutes the first time, so that it can save the model and the pictures. Settings says when it’s ready to identify offline.',
  },
  {
    question: 'What is a second opinion?',
    answer:
      'When there’s a connection, a stronger model on Leafmark’s server also looks at each pending find. Its answer appears under your photo, and “Show” brings in its matches. It never changes a species you’ve chosen.\n\nTo send no photos for this, turn on “Identify on this device only” in Settings.',
  },
  {
    question: 'Does it have to be a leaf?',
    answer:
      'No. Flowers, fruit, cones, buds and bark work too, though bark or a whole tree is often not enough alone. “Add another photo” combines up to three photos of one tree, and suggests which part would help most. Your find keeps the one you tick.',
  },
  {
    question: 'What if none of the matches looks right?',
    answer: `Add another photo of the same tree, answer the question if one is offered, or use the tree key. If you know the tree, use “Choose another tree”. The guide has ${SPECIES.length} trees, so a rare garden tree may not be among them. “None match” keeps the find, and you can name it later.`,
  },
  {
    question: 'What does the percentage mean?',
    answer:
      'It’s how strongly the model favours that tree, given your photos and any answer. A high score can still be wrong, especially between close relatives. Open the match and check “How to be sure”.',
  },
  {
    question: 'Can I identify a tree in winter?',
    answer:
      'Evergreens work all year. For a bare tree, photograph the tip of a twig with its buds, then add the bark or any old fruit. The tree key works from twigs too. A fallen leaf helps, but may have blown from another tree.',
  },
  {
    question: 'Can I record a tree that isn’t in the guide?',
    answer:
      'Yes. In the list of species, choose “Not listed? Type a name”. A genus will do. The find goes in your own exports, but can’t be shared for science.',
  },
  {
    question: 'How do I measure a tree and follow it over time?',
    answer:
      'Run a tape around the trunk 1.5 m above the ground. Open the find’s “Tree details” and type the girth in metres, centimetres, or feet and inches.\n\nNext time, choose “Visit again”. The tree keeps one pin, and shows the photo from each visit and how its girth has changed.',
  },
  {
    question: 'How do I record a whole street or wood?',
    answer:
      'Give the first tree a site in “Tree details”. At the next tree of that species, choose “Another of these”.\n\nIn Collection, “Sort and filter” shows one site or day, and “Select” lets you export, share, move or delete many finds at once.',
  },
  {
    question: 'Why is a find missing from the map?',
    answer:
      'It has no pin. Location may have been off, or a photo from your gallery may not have recorded where it was taken. Open the find and choose “Add a pin”.',
  },
  {
    question: 'Why hasn’t my find been shared?',
    answer:
      'A find is sent once sharing is on for it, it has a species and a date, you’re signed in and there’s a connection. Open the find: its Sharing section says what it’s waiting for.\n\nLeafmark asks you first if a find has no pin, is in the sea or outside Britain and Ireland, or has a species that wasn’t recognised in its photo.',
  },
  {
    question: 'How do I move to a new phone?',
    answer:
      'In Settings, choose “Save a backup” and send the file to the new phone. Then choose “Restore a backup” there. Signing in brings back only the finds you’ve shared, at the precision you shared them.',
  },
  {
    question: 'Why did some finds vanish when I signed in?',
    answer:
      'They belong to another account that used this device, and are only hidden. Sign in with that account to see them, or move them to yours in Settings.',
  },
  {
    question: 'Could I lose my finds?',
    answer:
      'Yes, if you uninstall Leafmark or clear your browser’s data. Some browsers also clear sites you haven’t visited for a while, so add Leafmark to your home screen before you start collecting, and save a backup now and then.',
  },
  {
    question: 'Can I send my records to iRecord?',
    answer:
      'Add your name under “Recorder’s name”, then choose “Export as CSV”, in Settings or from Collection. The file has the species, date, grid reference, site and recorder columns that iRecord’s import asks for. Remove any rows without a species, a date or a position first.',
  },
];
