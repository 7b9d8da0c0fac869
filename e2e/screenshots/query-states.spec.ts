import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openConversation, openFolder } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';
import { openMoreEntry, pressButton } from '../support/settings';

type QueryScreen = { apiPath: string | RegExp; openScreen: (page: Page) => Promise<void> };

function defineMoreEntry(entryName: string, apiPath: string): QueryScreen {
  return { apiPath, openScreen: (page) => openMoreEntry(page, entryName) };
}

async function openQuoteEditor(page: Page): Promise<void> {
  await openFolder(page, 'Assigned to me');
  await openConversation(page, 'Piotr Kowalski');
  await pressButton(page, 'Quotes');
  await pressButton(page, /^Quote \d/);
}

const QUERY_SCREENS: Record<string, QueryScreen> = {
  agenda: {
    apiPath: '/callbacks',
    openScreen: (page) => page.getByRole('tab', { name: 'Agenda' }).click(),
  },
  broadcasts: defineMoreEntry('Broadcasts', '/broadcasts'),
  company: defineMoreEntry('Company', '/company-details'),
  devices: defineMoreEntry('Signed-in devices', '/me/sessions'),
  features: defineMoreEntry('Features', '/features'),
  hours: defineMoreEntry('Hours', '/opening-hours'),
  knowledge: defineMoreEntry('Knowledge', '/knowledge-sources'),
  labels: defineMoreEntry('Labels', '/labels'),
  'location-sharing': defineMoreEntry('Location sharing', '/me/location-sharing'),
  numbers: defineMoreEntry('Numbers', '/numbers'),
  'on-call': defineMoreEntry('On call', '/shifts'),
  passkeys: defineMoreEntry('Passkeys', '/me/passkeys'),
  'quote-editor': { apiPath: /^\/quotes\//, openScreen: openQuoteEditor },
  'quote-preview': {
    apiPath: /\/document$/,
    openScreen: (page) => openQuoteEditor(page).then(() => pressButton(page, 'Preview PDF')),
  },
  team: defineMoreEntry('Team', '/users'),
  'team-map': { apiPath: '/locations', openScreen: (page) => pressButton(page, 'Team map') },
  templates: defineMoreEntry('Templates', '/templates'),
  'two-factor': defineMoreEntry('Two-factor', '/me/totp'),
};

for (const [screenName, { apiPath, openScreen }] of Object.entries(QUERY_SCREENS)) {
  test(screenName, async ({ page, network }) => {
    const releaseRequests = await network.holdRequests(apiPath, { status: 500 });
    await signIn(page, seededAccounts.sanne);
    await openScreen(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${screenName}-loading`);

    await network.failRequests(apiPath);
    await releaseRequests();
    await expect(page.getByRole('heading', { name: 'Couldn’t' })).toBeVisible();
    await captureScreen(page, `${screenName}-error`);

    await page.unrouteAll();
    await network.setOffline(true);
    await pressButton(page, 'Try again');
    await expect(page.getByText('Can’t reach the server').last()).toBeVisible();
    await captureScreen(page, `${screenName}-offline`);
  });
}
