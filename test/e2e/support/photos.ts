import type { Page } from '@playwright/test';

import { getButton } from './pages';

const PLATE_PATH = 'test/e2e/support/plate.jpg';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function takePhoto(page: Page, file: ChosenFile = PLATE_PATH) {
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Take a photo/).click();
  await (await fileChooser).setFiles(file);
}
