import path from 'node:path';

import type { FileChooser, Locator, Page } from '@playwright/test';

export const PHOTO_PATH = path.join(__dirname, '../../assets/illustrations/memo.webp');

/** Matches a part of the name, where `clickButton` matches all of it. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name });
}

export async function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Adds a photo from the gallery to the photo field called `label`. */
export async function addPhoto(page: Page, label: string): Promise<void> {
  await clickButton(page, `Add photo: ${label}`);
  await chooseFile(page, 'Choose from gallery', PHOTO_PATH);
}

/** Waits until the picker has slid away: until then it holds the keyboard focus. */
export async function confirmLocation(page: Page): Promise<void> {
  await clickButton(page, 'Confirm location');
  await page.getByRole('button', { name: 'Confirm location' }).waitFor({ state: 'detached' });
}
