import AxiosMockAdapter from 'axios-mock-adapter';
import { apiClient } from '../src/services/apiClient';

/** Answers the app's requests. It is reset before each test, and an unstubbed route returns 404. */
export const apiMock = new AxiosMockAdapter(apiClient);
