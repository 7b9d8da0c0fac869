import {
  carrier,
  getIncomingCall,
  openCallsTab,
  pressKeys,
  answerIncomingCall,
} from '../support/calls';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getMessageRow } from '../support/inbox';
import { seededAccounts, signIn } from '../support/session';
import { openMoreEntry, pressButton } from '../support/settings';

test('history, keypad and voicemail', async ({ page }) => {
  await signIn(page, seededAccounts.sanne);
  await expect(page.getByText('Missed call')).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.getByRole('tab', { name: 'Agenda' }).click();
  await pressButton(page, 'Call now');
  await captureScreen(page, 'call-from');

  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await openCallsTab(page);
  await expect(page.getByTestId('call-row').first()).toBeVisible();
  await captureScreen(page, 'calls');

  await pressButton(page, 'Keypad');
  await pressKeys(page, '0655501873');
  await captureScreen(page, 'keypad');

  await pressButton(page, 'Close');
  await pressButton(page, /^Piotr Kowalski Voicemail/);
  await expect(getMessageRow(page, 'Voicemail summary')).toBeVisible();
  await captureScreen(page, 'voicemail-card');
});

test('a call', async ({ page, organisation, customer }) => {
  const businessNumber = organisation.whatsappNumber.e164;
  await customer.sendText('The boiler has stopped');
  await signIn(page, organisation.agent);
  await carrier.leaveVoicemail(await carrier.startCall(businessNumber, customer.phone));
  await expect(getIncomingCall(page)).toBeHidden();
  await carrier.startCall(businessNumber, customer.phone);
  await answerIncomingCall(page);
  await page.getByRole('switch', { name: 'Speaker' }).click();
  await expect(page.getByText('Last voicemail')).toBeVisible();
  await captureScreen(page, 'in-call');

  await pressButton(page, 'Keypad');
  await pressKeys(page, '1');
  await captureScreen(page, 'tones');

  await pressButton(page, 'Minimise call');
  await captureScreen(page, 'return-bar');
});

test('loading, error, empty and offline', async ({ page, organisation, network }) => {
  await signIn(page, organisation.agent);
  await network.holdRequests('/calls');
  await openCallsTab(page);
  await captureScreen(page, 'loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const restoreRequests = await network.failRequests('/calls');
  await page.getByRole('tab', { name: 'Missed' }).click();
  await expect(page.getByText('Couldn’t load your calls')).toBeVisible();
  await captureScreen(page, 'error');

  await restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByText('No missed calls')).toBeVisible();
  await captureScreen(page, 'empty');

  await network.setOffline(true);
  await pressButton(page, 'Keypad');
  await expect(page.getByText('You can call again')).toBeVisible();
  await captureScreen(page, 'offline');
});

test('settings and a denied microphone', async ({ page, organisation }) => {
  await signIn(page, organisation.admin);
  await page.evaluate('systemCallScreen.permission = "microphoneDenied"');
  await openMoreEntry(page, 'Test ring');
  await captureScreen(page, 'microphone-denied');

  await pressButton(page, 'Not now');
  await captureScreen(page, 'more');

  await openMoreEntry(page, 'Numbers');
  await pressButton(page, /^Service/);
  await pressButton(page, /^Voicemail greeting/);
  await captureScreen(page, 'greeting');

  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await pressButton(page, /^SIP account/);
  await captureScreen(page, 'sip-account');
});
