import { getSpecies } from '@leafmark/domain/catalogue';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createEolClient } from '../../mobile/services/encyclopedia/eolClient.ts';
import { createEolImage, startEolServer } from '../fakes/eolServer.ts';

const oak = { ...getSpecies('quercus-robur'), eolPageId: 1 };
const createPage = (id, name) => ({ id, name, images: [createEolImage({ rightsHolder: `Owner ${id}` })] });

async function startClient(pages) {
  const server = await startEolServer(pages);
  onTestFinished(server.close);
  return { server, client: createEolClient(server.url) };
}

it('returns resized photographs with their credit and licence, and skips unusable media', async () => {
  const images = [
    createEolImage(),
    createEolImage({
      rightsHolder: 'licensed media from Flickr without owner',
      license: 'https://creativecommons.org/publicdomain/zero/1.0/',
    }),
    createEolImage({ mediumType: 'map_image' }),
    createEolImage({ license: undefined }),
    createEolImage({ license: 'all rights reserved' }),
    createEolImage({ eolMediaURL: 'http://media.eol.org/content/1.jpg' }),
  ];
  const { server, client } = await startClient([{ id: 1, name: 'Quercus robur', images }]);

  expect(await client.getPhotos(oak)).toMatchObject([
    {
      uri: 'https://content.eol.org/data/media/55/a9/97/509.1.580x360.jpg',
      credit: 'Test Herbarium',
      license: 'CC BY-NC 2.0',
    },
    { credit: 'Test Collection', license: 'Public domain' },
  ]);
  expect(server.state.queries).toEqual([]);
});

it.each([
  ['names another taxon', [createPage(1, 'Puma concolor')]],
  ['fails with status 500', [{ id: 1, name: 'Quercus robur', status: 500 }]],
  ['is unknown', []],
])('searches by name when the page id %s', async (_title, pages) => {
  const { client } = await startClient([
    ...pages,
    createPage(2, 'Quercus robur imeretina'),
    { id: 3, name: 'Quercus robur' },
    createPage(4, 'Quercus robur'),
  ]);
  expect(await client.getPhotos(oak)).toMatchObject([{ credit: 'Owner 4' }]);
});

it('searches with a plain name for a hybrid that has no page id', async () => {
  const { server, client } = await startClient([createPage(7, 'Tilia x europaea')]);
  expect(await client.getPhotos({ ...getSpecies('tilia-europaea'), eolPageId: undefined })).toHaveLength(1);
  expect(server.state.queries).toEqual(['Tilia europaea']);
});

it('decodes HTML entities in a credit', async () => {
  const images = [createEolImage({ rightsHolder: '<a href="#">Parks &amp; Gardens Caf&eacute;</a>' })];
  const { client } = await startClient([{ id: 1, name: 'Quercus robur', images }]);
  expect(await client.getPhotos(oak)).toMatchObject([{ credit: 'Parks & Gardens Café' }]);
});

it('rejects on a 503, and sends nothing more until its Retry-After has passed', async () => {
  const { server, client } = await startClient([createPage(1, 'Quercus robur')]);
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  server.state.isUnavailable = true;
  await expect(client.getPhotos(oak)).rejects.toThrow(/pages.*status 503/);
  server.state.isUnavailable = false;
  await expect(client.getPhotos(oak)).rejects.toThrow('Retry-After');
  vi.advanceTimersByTime(5000);
  expect(await client.getPhotos(oak)).toHaveLength(1);
});
