import type { Locator, Page } from '@playwright/test';

import type { GeoPoint } from '@/lib/api/generated';

import type { JsonClient } from './json-client';
import { openMoreEntry, pressButton } from './settings';

export function getMap(page: Page): Locator {
  return page.getByRole('region', { name: 'Map' });
}

export async function selectSharingMode(page: Page, modeName: string): Promise<void> {
  await openMoreEntry(page, 'Location sharing');
  await page.getByRole('radio', { name: modeName }).click();
}

export async function searchAddress(page: Page, address: string): Promise<void> {
  await pressButton(page, 'Search for an address');
  await page.getByRole('searchbox').fill(address);
}

export async function denyLocationPermission(page: Page): Promise<void> {
  await page.evaluate("fakeLocationTracker.permission = 'denied'");
}

export async function sharePosition(api: JsonClient, point: GeoPoint): Promise<void> {
  await api.put('/me/location-sharing', { mode: 'always' });
  await api.put('/location', point);
}
