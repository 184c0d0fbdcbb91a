import { exportWebApp } from './webApp.js';

export default async function globalSetup() {
  const { directory, remove } = await exportWebApp();
  process.env.WEB_APP_DIRECTORY = directory;
  return remove;
}
