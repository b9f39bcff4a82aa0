import type { ArticleSection } from './Article';

export const LICENSE_URLS = {
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'Open Government Licence': 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  'SIL Open Font License': 'https://spdx.org/licenses/OFL-1.1.html',
  'Apache 2.0': 'https://spdx.org/licenses/Apache-2.0.html',
  MIT: 'https://spdx.org/licenses/MIT.html',
  'BSD 2-Clause': 'https://spdx.org/licenses/BSD-2-Clause.html',
  'BSD 3-Clause': 'https://spdx.org/licenses/BSD-3-Clause.html',
  ISC: 'https://spdx.org/licenses/ISC.html',
  'MPL 2.0': 'https://spdx.org/licenses/MPL-2.0.html',
  'LGPL 3.0': 'https://spdx.org/licenses/LGPL-3.0-only.html',
};

export const CREDIT_SECTIONS: ArticleSection[] = [
  {
    title: 'Tree facts',
    icon: 'book-open-page-variant-outline',
    entries: [
      {
        title: 'Names and native status',
        text: 'Botanical Society of Britain and Ireland (BSBI) taxon list, 2022. UK Species Inventory, Natural History Museum, 2025. GBIF Backbone Taxonomy, 2025.',
      },
      {
        title: 'Distribution',
        text: 'Henniges et al. 2022, and the BSBI.',
        badge: 'Open Government Licence',
      },
      { title: 'Heights and flowering months', text: 'PLANTATT (Hill, Preston and Roy 2004), and Ecoflora.' },
      { title: 'Insect counts', text: 'Kennedy and Southwood 1984.' },
      {
        title: 'Photographs in the guide',
        text: 'The Encyclopedia of Life and its contributors. Each photograph shows its own credit and licence.',
      },
    ],
  },
  {
    title: 'Recognition',
    icon: 'image-search-outline',
    entries: [
      {
        title: 'DINOv2',
        text: 'The vision model that recognition is built on, by Meta AI.',
        badge: 'Apache 2.0',
      },
      {
        title: 'SigLIP 2',
        text: 'The model that matches photos to the names of trees, by Google.',
        badge: 'Apache 2.0',
      },
      {
        title: 'Leafsnap photos',
        text: 'Kumar et al., ECCV 2012: Columbia University, the University of Maryland and the Smithsonian Institution.',
        badge: 'Released for research',
      },
      {
        title: 'Other research photo sets',
        text: 'Swedish Leaf (Söderkvist 2001, Linköping University). Flavia (Wu et al. 2007). UCI Leaf (Silva, Marçal and Almeida da Silva 2013). Kew leaf outlines (Cope, Beghin, Remagnino and Barman; Mallah, Cope and Orwell). ImageCLEF 2011 and 2013 (Pl@ntNet contributors). Bark-101 (Ratajczak et al. 2019). ImageNet samples.',
        badge: 'No licence stated in the copies used',
      },
      {
        title: 'Photos of living trees',
        text: 'Contributors to Wikimedia Commons, PlantDoc, iSeaTree and smaller public collections. Training photos taught the model; none is shown in the app.',
        badge: 'Mostly Creative Commons',
      },
    ],
  },
  {
    title: 'Maps',
    icon: 'map-outline',
    entries: [
      { title: 'Coastline and borders', text: 'Natural Earth.', badge: 'Public domain' },
      { title: 'Towns', text: 'A selection from GeoNames.', badge: 'CC BY 4.0' },
      {
        title: 'Streets, and the check that a find is on land',
        text: '© OpenStreetMap contributors (ODbL), openstreetmap.org/copyright. Street layers © OpenMapTiles.',
        badge: 'Open Database License',
      },
      { title: 'Google’s map on phones', text: 'Google Maps, under Google’s terms.' },
    ],
  },
  {
    title: 'Type and icons',
    icon: 'format-font',
    entries: [
      {
        title: 'Inter and Poppins',
        text: '© 2020 The Inter Project Authors and The Poppins Project Authors.',
        badge: 'SIL Open Font License 1.1',
      },
      { title: 'Material Design Icons', text: 'Pictogrammers.', badge: 'Apache 2.0' },
    ],
  },
  {
    title: 'Software',
    icon: 'code-braces',
    entries: [
      {
        title: 'Open-source libraries',
        text: 'Among many others: React Native, Expo, React Navigation, Redux Toolkit, ONNX Runtime, Proj4js and Workbox (MIT), jSquash (Apache 2.0), Protomaps (BSD 3-Clause), Leaflet (BSD 2-Clause), zip.js (BSD 3-Clause), Supercluster (ISC) and ExifReader (MPL 2.0).',
      },
      {
        title: 'libheif and libde265',
        text: 'By struktur AG and Dirk Farin. The web app opens HEIC photos with them, unmodified and in a file of their own. Source: github.com/catdad-experiments/libheif-js.',
        badge: 'LGPL 3.0',
      },
    ],
  },
];
