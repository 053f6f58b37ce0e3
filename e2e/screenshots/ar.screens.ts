import { CABO_NORTE } from '@/dev/sample-positions';

import { openAr, updateAr } from '../support/ar';
import { captureScreen } from '../support/capture-screen';
import { setLocation } from '../support/location';
import { expect, test } from '../support/phone';

test('AR view', async ({ page }) => {
  await setLocation(page, { position: CABO_NORTE });
  await openAr(page, { heading: 100 }, '/ar?poiId=tramontana');
  await expect(page.getByText('AR needs your camera')).toBeVisible();
  await captureScreen(page, 'ar-camera-permission');

  await page.getByRole('button', { name: 'Allow the camera' }).click();
  await expect(page.getByText('AR needs your location')).toBeVisible();
  await captureScreen(page, 'ar-location-permission');

  await page.getByRole('button', { name: 'Allow location' }).click();
  await expect(page.getByText('Tramontana').first()).toBeAttached();
  await captureScreen(page, 'ar-labels');

  await updateAr(page, { heading: 270, isDisturbed: true });
  await expect(page.getByText('needs calibrating')).toBeVisible();
  await captureScreen(page, 'ar-calibration');

  await setLocation(page, { position: { lat: 41.39, lng: 2.16 } });
  await expect(page.getByRole('heading', { name: "You're away" })).toBeVisible();
  await captureScreen(page, 'ar-away');
});

test('AR view without a compass', async ({ page }) => {
  await openAr(page, { hasCompass: false });
  await expect(page.getByText('AR not supported')).toBeVisible();
  await captureScreen(page, 'ar-unsupported');
});
