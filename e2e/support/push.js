/** Passes `options` to `createFakePushGateway`. Call it before `page.goto`. */
export function configurePushGateway(page, options) {
  return page.addInitScript((value) => Object.assign(window, { fakePushOptions: value }), options);
}

/** Changes the permission as the system settings would. */
export function setPushPermission(page, permission) {
  return page.evaluate((value) => window.fakePushGateway.setPermission(value), permission);
}

/** Delivers `{ title, body, url }` to the app without the server. */
export function receivePush(page, push) {
  return page.evaluate((value) => window.fakePushGateway.receive(value), push);
}

export function getNotification(page) {
  return page.getByTestId('notification');
}
