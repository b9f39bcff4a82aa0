import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@leafmark/domain/api';
import type { ArticleSection } from './Article';

export function getPrivacySections(serverUrl: string | undefined): ArticleSection[] {
  return [
    {
      title: 'On this device',
      icon: 'cellphone-lock',
      entries: [
        {
          title: 'Your collection',
          text: 'Finds, photos, exact positions, scores and settings are stored here. Your phone’s own backup may include them, if you use one.',
        },
        {
          title: 'Extra photos',
          text: 'A find keeps one photo. Any others that you add to identify it are deleted when you name it, choose “None match” or delete it.',
        },
        {
          title: 'Camera, photos and location',
          text: 'All three are optional. Leafmark opens only the photos you choose. It uses your location to pin a find or show you on the map, and never in the background.',
        },
      ],
    },
    {
      title: 'What is sent',
      icon: 'cloud-upload-outline',
      entries: [
        {
          title: 'When you identify a tree',
          text: 'Your device identifies each photo itself. For a second opinion, the photos of a pending find also go to Leafmark’s server, at once or when you’re back online. They go without your position, your account or the details that cameras hide in photos, and the server keeps nothing.',
        },
        {
          title: 'When you sign in',
          text: `The server keeps your email address, and uses it only to sign you in. Its email provider delivers the code, which works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        },
        {
          title: 'When you share a find',
          text: 'Its species, match score, photo, date and time, position, tree details, site, label and notes are kept in your account. The position is rounded to about 1 km before it leaves this device, unless you choose exact positions in Settings. Choosing 1 km again rounds everything you’ve shared, from any device.',
        },
        {
          title: 'Your other devices',
          text: 'Each device that you sign in on gets your shared finds, at the precision you shared them, and your changes to them. Finds you haven’t shared stay on the device that made them.',
        },
        {
          title: 'What researchers get',
          text: 'The species, photo, day and position of shared finds; how each was named, with its score, the model’s version and how sure you were; its girth, height, condition and stage, and whether it was planted; and which finds are visits to one tree. Anyone may reuse these under the CC BY 4.0 licence. Researchers never get your email address, site names, labels or notes.',
        },
        {
          title: 'Your name',
          text: 'Shared finds are credited to an anonymous contributor. A recorder’s name stays on this device and in your own exports, unless you turn on “Name me on shared finds”. It’s then published with all of them, until you turn that off.',
        },
        {
          title: 'Improving recognition',
          text: 'The photos of shared finds may be used to train and test Leafmark’s recognition. No other photo is.',
        },
      ],
    },
    {
      title: 'Who Leafmark contacts',
      icon: 'web',
      entries: [
        {
          title: 'Leafmark’s server',
          badge: serverUrl,
          text: 'For second opinions, signing in and sharing, and to deliver the web app. It counts requests from your internet address to stop misuse, and doesn’t write that address in its logs.',
        },
        {
          title: 'Streets on the map',
          text: 'If Leafmark’s server has a street map, the app asks it for the area on screen, which is often where your finds are. These requests don’t carry your account, and the server keeps no record of them. Areas you’ve viewed are kept on this device for use offline, and “Delete all my data” erases them.',
        },
        {
          title: 'Encyclopedia of Life',
          badge: 'eol.org and content.eol.org',
          text: 'For photographs, when you open a tree in the guide. It sees your internet address and which tree you opened.',
        },
        {
          title: 'Google Maps',
          badge: 'iPhone and Android apps only',
          text: 'For the map behind your pins, if it shows Google’s logo. Google sees your internet address, details of your device and the area on screen, under its own privacy policy. The web app has a built-in map and doesn’t contact Google.',
        },
      ],
    },
    {
      title: 'Your choices',
      icon: 'tune-variant',
      entries: [
        {
          title: 'Keep identifying on this device',
          text: 'Turn on “Identify on this device only” in Settings, and no photo is sent to the server unless you share its find.',
        },
        {
          title: 'Stop sharing',
          text: 'Turn sharing off for a find, or delete it, and its record and photo are removed from the server once you’re online and signed in. Your other devices then make it private, or delete it too. To tell them, the server keeps the find’s random ID, and which of the two you did, until your account is deleted. Copies that others have already downloaded can’t be recalled.',
        },
        {
          title: 'Signing out',
          text: 'You choose whether your finds stay on this device. If they stay, anyone using it can see them. They’re hidden when another account signs in, but that account can move them to itself in Settings. Shared finds stay shared.',
        },
        {
          title: 'Take a copy',
          text: 'Settings can export your finds, or back them up with their photos. You don’t need an account.',
        },
        {
          title: 'Delete everything',
          text: 'If you’re signed in, “Delete all my data” in Settings removes your finds, scores and settings from this device, and deletes your account and all you’ve shared. Your other devices keep their copies, as private finds, and backups of the server can hold a copy until they expire.\n\nIf you’re signed out, it clears this device of every account’s finds. Your account and what you’ve shared stay on the server, so sign in first to delete them.',
        },
      ],
    },
  ];
}
