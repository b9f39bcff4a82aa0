import { once } from 'node:events';
import express from 'express';
import { loadLeafPlate } from '../support/leafPhotos.ts';

/** An image object as the Encyclopedia of Life's pages API documents it. */
export function createEolImage(overrides = {}) {
  return {
    identifier: 'EOL-media-509-1',
    dataObjectVersionID: 1,
    dataType: 'http://purl.org/dc/dcmitype/StillImage',
    dataSubtype: 'jpg',
    vettedStatus: 'Trusted',
    dataRatings: [],
    dataRating: '2.5',
    mediumType: 'image',
    license: 'http://creativecommons.org/licenses/by-nc/2.0/',
    rightsHolder: 'Test Herbarium',
    eolMediaURL: 'https://content.eol.org/data/media/55/a9/97/509.1.jpg',
    agents: [{ full_name: 'Test Collection', homepage: null, role: 'provider' }],
    ...overrides,
  };
}

/** Serves `pages`, each `{ id, name, images?, status? }`, with the documented replies and errors. */
export async function startEolServer(pages) {
  const state = { isUnavailable: false, queries: [] as unknown[] };
  const app = express();
  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    if (state.isUnavailable)
      response.status(503).set('Retry-After', '5').send('<html>Service unavailable</html>');
    else next();
  });
  app.get('/api/search/1.0.json', (request, response) => {
    state.queries.push(request.query.q);
    const results = pages.map(({ id, name }) => ({
      id,
      title: name,
      link: `https://eol.org/pages/${id}`,
      content: '',
    }));
    response.json({ totalResults: results.length, startIndex: 1, itemsPerPage: 50, results });
  });
  app.get('/api/pages/1.0/:id.json', (request, response) => {
    const page = pages.find(({ id }) => id === Number(request.params.id));
    if (!page) return void response.status(404).send('<html>Not found</html>');
    if (page.status) return void response.status(page.status).json({ error: 'Internal error' });
    const dataObjects = page.images?.slice(0, Number(request.query.images_per_page ?? 0)) ?? [];
    response.json({
      taxonConcept: {
        identifier: page.id,
        scientificName: `${page.name} L.`,
        richness_score: null,
        ...(dataObjects.length > 0 && { dataObjects }),
      },
    });
  });
  app.get(/\.580x360\.jpg$/, async (_request, response) => {
    response.type('jpeg').send(await loadLeafPlate('quercus-robur').resize(580, 360).jpeg().toBuffer());
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, state, close: () => void server.close() };
}
