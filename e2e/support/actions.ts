import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { createUnderwaterPicture } from '@shotline/dev/seed/pictures';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens below the top of the stack stay in the document, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getTextbox(scope, label).fill(value);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Reloads at `expectedPath`. The browser's URL changes later than the screen, because history traversal is asynchronous. */
export async function restartApp(page: Page, expectedPath: string | RegExp) {
  await expect(page).toHaveURL(({ pathname }) =>
    typeof expectedPath === 'string' ? pathname === expectedPath : expectedPath.test(pathname),
  );
  await page.reload();
}

/** Waits until the browser's URL is `/<collection>/<id>`, and returns the id. */
export async function waitForResourceId(page: Page, collection: string) {
  await expect(page).toHaveURL(new RegExp(`/${collection}/[0-9a-f-]{36}$`));
  return page.url().split('/').at(-1)!;
}

/** Presses the editor's `buttonName`, and waits until both the screen and the browser's URL have left the editor. */
export async function submitEditor(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, buttonName)).toBeHidden();
  await expect(page).not.toHaveURL(/\/(new|edit)(\?|$)/);
}

/** Chooses `optionLabel` in the SelectInput labelled `label`. */
export async function selectOption(page: Page, label: string, optionLabel: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await getTextbox(picker, 'Search').fill(optionLabel);
  await getButton(picker, optionLabel).click();
}

export async function confirmDialog(page: Page, buttonName: string) {
  await getButton(page.getByRole('alertdialog'), buttonName).click();
}

export async function createPhotoFile(variant = 0) {
  return {
    name: `photo-${variant}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await createUnderwaterPicture('sea-turtle', variant),
  };
}

export async function addPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0], buttonName = 'Add photo') {
  await getButton(page, buttonName).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooserPromise).setFiles(files);
}
