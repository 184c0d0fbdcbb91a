import { createRequire } from 'node:module';
import { Router } from 'express';
import { createRandom } from './random.js';

// Fluent Emoji by Microsoft, under the MIT license.
const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json');

const STORED_ORIGIN = 'https://pictures.salgak.example';
const BACKGROUNDS = ['#FB7185', '#818CF8', '#FBBF24', '#38BDF8', '#C084FC', '#34D399', '#FB923C'];

export const getPictureUrl = (icon) => `${STORED_ORIGIN}/dev/pictures/${icon}.svg`;

function renderPicture(icon) {
  const background = createRandom(icon).pickItem(BACKGROUNDS);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="-11 -11 54 54">
    <rect x="-11" y="-11" width="54" height="54" fill="${background}" fill-opacity="0.26"/>
    ${icons[icon].body}
  </svg>`;
}

/** Serves the demo pictures, and points API responses at the address that the client used. */
export function createPictureRouter() {
  const router = Router();

  router.get('/dev/pictures/:icon.svg', (request, response, next) => {
    const { icon } = request.params;
    if (!Object.hasOwn(icons, icon)) return next();
    response.type('svg').set('Cache-Control', 'max-age=86400').send(renderPicture(icon));
  });

  // A phone and a browser reach this machine under different addresses, so none can be stored.
  router.use((request, response, next) => {
    const send = response.send.bind(response);
    response.send = (body) => {
      const isJson = response.get('Content-Type')?.includes('json');
      return send(isJson ? String(body).replaceAll(STORED_ORIGIN, `http://${request.host}`) : body);
    };
    next();
  });

  return router;
}
