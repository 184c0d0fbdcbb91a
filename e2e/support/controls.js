/** Locates a button by its whole name. `scope` is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getSheet(page) {
  return page.getByRole('dialog');
}

/** Locates a toast, or a field's error, that contains `text`. */
export function getMessage(page, text) {
  return page.getByRole('alert').filter({ hasText: text });
}

/** Taps a button of the open sheet, and waits until the sheet has closed. */
export async function submitSheet(page, buttonName) {
  await getButton(getSheet(page), buttonName).tap();
  await getSheet(page).waitFor({ state: 'detached' });
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).tap();
}
