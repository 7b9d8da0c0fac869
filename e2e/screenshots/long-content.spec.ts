import { captureScreen } from '../support/capture-screen';
import { createCustomer } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { navigateBack, openConversation } from '../support/inbox';
import { signIn } from '../support/session';

const LONG_NAME = 'Vereniging van Eigenaars Residentie Maasboulevard Noord, blok C';
const LONGEST_MESSAGE = 'The radiators on the third floor stay cold. '.repeat(100).slice(0, 4096);
const SAMPLES = [
  {
    screenName: 'arabic',
    name: 'محمد عبد الرحمن',
    text: 'مرحبا، السخان لا يعمل منذ الصباح ويظهر الرمز F.22. هل يمكنكم الحضور اليوم؟',
  },
  { screenName: 'emoji', name: '🌻 Lotte 🌻', text: '🥶🚿 No hot water 👨‍👩‍👧‍👦🙏🏽' },
  { screenName: 'long-link', name: 'W'.repeat(40), text: `https://example.com/${'a'.repeat(200)}` },
  { screenName: 'longest-message', name: LONG_NAME, text: LONGEST_MESSAGE },
];

test('long names and messages, emoji and Arabic', async ({ page, organisation }) => {
  await signIn(page, organisation.agent);
  for (const { screenName, name, text } of SAMPLES) {
    const customer = await createCustomer(organisation.whatsappNumber, { name });
    await customer.sendText(text);
    await openConversation(page, name);
    await expect(page.getByTestId('message-row')).toBeVisible();
    await captureScreen(page, screenName);
    await navigateBack(page);
  }
  await captureScreen(page, 'inbox');

  await openConversation(page, LONG_NAME);
  await page.getByRole('textbox', { name: 'Message' }).fill(`${LONGEST_MESSAGE}!`);
  await captureScreen(page, 'long-draft');
  await page.getByRole('heading', { name: LONG_NAME }).click();
  await captureScreen(page, 'contact');
});
