import { CABO_NORTE } from '@/dev/sample-positions';

import { openAr, updateAr } from '../support/ar';
import { captureScreen } from '../support/capture-screen';
import { setLocation } from '../support/location';
import { expect, setFontScale, test } from '../support/phone';
import { stubCatalogue } from '../support/stub-resort';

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

test('AR view with refused permissions', async ({ page }) => {
  await setLocation(page, { access: 'blocked' });
  await openAr(page, { cameraAccess: 'blocked' });
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'ar-camera-blocked');

  await openAr(page, { cameraAccess: 'granted' });
  for (const access of ['blocked', 'services_off', 'approximate'] as const) {
    await expect(page.getByText('It tells us what is around you')).toBeVisible();
    await setLocation(page, { access });
    await captureScreen(page, `ar-location-${access.replace('_', '-')}`);
  }
});

test('AR view without a GPS fix', async ({ page }) => {
  await setLocation(page, { access: 'precise', position: null });
  await openAr(page, { cameraAccess: 'granted' });
  await expect(page.getByText('Finding where you are')).toBeVisible();
  await captureScreen(page, 'ar-locating');
});

test('AR view with nothing nearby', async ({ page }) => {
  await setLocation(page, { access: 'precise', position: CABO_NORTE });
  await stubCatalogue(page, () => ({ pois: [] }));
  await openAr(page, { cameraAccess: 'granted' });
  await expect(page.getByText('Nothing near you')).toBeVisible();
  await captureScreen(page, 'ar-nothing-nearby');
});

test('AR view at 200% text', async ({ page }) => {
  await setFontScale(page, 2);
  await setLocation(page, { access: 'precise', position: CABO_NORTE });
  await openAr(page, { cameraAccess: 'granted', heading: 265 }, '/ar?poiId=tramontana');
  await expect(page.getByText('Tramontana').first()).toBeAttached();
  await captureScreen(page, 'large-text-ar-labels');
});
