import supertest from 'supertest';
import { createApp } from '../src/app.js';

export function createApiClient(context) {
  return supertest(createApp(context));
}
