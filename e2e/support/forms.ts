import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

const PHOTO_PATH = path.join(__dirname, '../../assets/illustrations/memo.webp');

export async function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Adds a photo from the gallery to the photo field called `label`. */
export async function addPhoto(page: Page, label: string): Promise<void> {
  await clickButton(page, `Add photo: ${label}`);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
}

/** Waits until the picker has slid away: until then it holds the keyboard focus. */
export async function confirmLocation(page: Page): Promise<void> {
  await clickButton(page, 'Confirm location');
  await page.getByRole('button', { name: 'Confirm location' }).waitFor({ state: 'detached' });
}
