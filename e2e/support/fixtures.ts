import { test as baseTest, expect, type Page } from '@playwright/test';

import { createCustomer, type Customer } from './customer';
import type { JsonClient } from './json-client';
import { createNetwork, type Network } from './network';
import {
  createOrganisation,
  type OrganisationOptions,
  type TestOrganisation,
} from './organisation';
import { createApiClient, signIn } from './session';

type Fixtures = {
  /** Set with `test.use({ organisationOptions })`. */
  organisationOptions: OrganisationOptions;
  /** An organisation that no other test uses. */
  organisation: TestOrganisation;
  /** A customer of that organisation who has not written yet. */
  customer: Customer;
  agentApi: JsonClient;
  adminApi: JsonClient;
  /** A second phone, on which the colleague is signed in. */
  colleaguePage: Page;
  network: Network;
};

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
  organisationOptions: [{}, { option: true }],
  organisation: async ({ organisationOptions }, provide) => {
    await provide(await createOrganisation(organisationOptions));
  },
  customer: async ({ organisation }, provide) => {
    await provide(await createCustomer(organisation.whatsappNumber, { name: 'Anna Weber' }));
  },
  agentApi: async ({ organisation }, provide) => {
    await provide(await createApiClient(organisation.agent));
  },
  adminApi: async ({ organisation }, provide) => {
    await provide(await createApiClient(organisation.admin));
  },
  colleaguePage: async ({ browser, organisation }, provide) => {
    const page = await browser.newPage();
    await signIn(page, organisation.colleague);
    await provide(page);
    await page.close();
  },
  // Automatic, because it must intercept the socket before a beforeEach hook opens the app.
  network: [async ({ page }, provide) => provide(await createNetwork(page)), { auto: true }],
});

export { expect };
