import assert from 'node:assert/strict';
import { createRouters } from '../../src/routes.js';

function listLayerRoutes({ route, handle, slash: isMountedAtRoot }) {
  if (route) {
    const methods = Object.keys(route.methods);
    return [route.path].flat().flatMap((path) => methods.map((method) => ({ method, path })));
  }
  if (!handle.stack) return [];
  assert.ok(isMountedAtRoot, 'Express does not expose mount paths, so routes must use full paths');
  return handle.stack.flatMap(listLayerRoutes);
}

/** Lists every `{ method, path }` that the API serves. */
export function listRoutes(context) {
  return createRouters(context).flatMap((router) => router.stack.flatMap(listLayerRoutes));
}
