import { CommonActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import type { ParseKeys } from 'i18next';

import { useCallStore } from '@/lib/calls/call-store';
import { i18n } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import type { SessionUser } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { buildConversation, buildMessage, buildNumber } from '@/test/inbox-factories';
import { renderApp } from '@/test/render-app';
import { buildUser } from '@/test/session-factories';

import { RootStack } from './root-stack';
import { Tabs } from './tabs';

type ScreenCase = {
  expectedTextKey: ParseKeys;
  params?: object;
  user?: SessionUser | null;
  prepareState?: () => void;
};

const admin = buildUser({ role: 'admin' });
const number = buildNumber();
const conversation = buildConversation();
const conversationId = conversation.id;
const attachment = { id: 'photo', kind: 'image', filename: 'gauge.jpg', contentType: 'image/jpeg' };

const SCREEN_CASES: Record<string, ScreenCase> = {
  Inbox: { expectedTextKey: 'search.placeholder' },
  Calls: { expectedTextKey: 'calls.voicemail.title' },
  Agenda: { expectedTextKey: 'agenda.emptyTitle' },
  More: { expectedTextKey: 'more.work' },

  SignIn: { expectedTextKey: 'auth.tagline', user: null },
  TotpChallenge: { expectedTextKey: 'mfa.verify', params: { mfaToken: 'token' }, user: null },
  RequiredTotpSetup: {
    expectedTextKey: 'mfa.setup.required',
    user: { ...admin, mfaEnabled: false },
  },
  NoAccess: { expectedTextKey: 'auth.noAccess.title', user: buildUser({ orgId: null }) },
  ForgotPassword: { expectedTextKey: 'auth.forgot.title', params: { email: '' } },
  ResetPassword: { expectedTextKey: 'auth.reset.title', params: { token: 'token' } },
  Invitation: { expectedTextKey: 'auth.invitation.loadFailed', params: { token: 'unknown' } },
  RecoveryCodes: { expectedTextKey: 'mfa.recovery.title', params: { recoveryCodes: ['K7QD'] } },
  Conversation: { expectedTextKey: 'thread.modes.note', params: { conversationId } },
  NewConversation: { expectedTextKey: 'contacts.newConversation.title' },
  Contact: { expectedTextKey: 'common.save', params: { conversationId } },
  Search: { expectedTextKey: 'search.prompt.title' },
  MediaViewer: { expectedTextKey: 'files.kinds.image', params: { attachment } },
  Labels: { expectedTextKey: 'labels.empty.title' },
  LabelEditor: { expectedTextKey: 'labels.create' },
  Keypad: { expectedTextKey: 'calls.keypad.title' },
  ActiveCall: {
    expectedTextKey: 'calls.active.dialling',
    prepareState: () =>
      useCallStore.setState({ call: { id: 'call', phase: 'dialling', name: 'Anna' } }),
  },
  CallbackEditor: { expectedTextKey: 'agenda.editor.note', params: { conversationId } },
  Broadcasts: { expectedTextKey: 'broadcasts.empty.title' },
  Broadcast: { expectedTextKey: 'broadcasts.broadcast', params: { broadcastId: 'unknown' } },
  NewBroadcast: { expectedTextKey: 'broadcasts.form.title' },
  QuoteEditor: { expectedTextKey: 'quotes.quote', params: { conversationId } },
  QuotePreview: { expectedTextKey: 'quotes.preview.title', params: { quoteId: 'unknown' } },
  Profile: { expectedTextKey: 'account.profile.title' },
  ChangePassword: { expectedTextKey: 'account.password.title' },
  Devices: { expectedTextKey: 'account.devices.heading' },
  Passkeys: { expectedTextKey: 'account.passkeys.emptyTitle' },
  TwoFactor: { expectedTextKey: 'mfa.title' },
  TotpSetup: { expectedTextKey: 'mfa.setup.title' },
  Features: { expectedTextKey: 'features.heading' },
  OnCall: { expectedTextKey: 'onCall.emptyTitle' },
  LocationSharing: { expectedTextKey: 'sharing.title' },
  TeamMap: { expectedTextKey: 'teamMap.title' },
  OpeningHours: { expectedTextKey: 'hours.title' },
  ClosureEditor: { expectedTextKey: 'hours.closures.firstDay' },
  ShiftEditor: { expectedTextKey: 'onCall.colleague' },
  Numbers: { expectedTextKey: 'numbers.statuses.active' },
  LinkNumber: { expectedTextKey: 'numbers.link.lookUp' },
  NumberSettings: { expectedTextKey: 'numbers.statuses.active', params: { numberId: number.id } },
  SipAccount: { expectedTextKey: 'telephony.account.title', params: { numberId: number.id } },
  Companies: { expectedTextKey: 'company.emptyTitle' },
  CompanyEditor: { expectedTextKey: 'company.legalName' },
  Team: { expectedTextKey: 'team.members.admin' },
  Member: { expectedTextKey: 'team.access', params: { userId: admin.id } },
  Invite: { expectedTextKey: 'team.invitations.send' },
  Templates: { expectedTextKey: 'templates.empty.title' },
  NewTemplate: { expectedTextKey: 'templates.form.submit' },
  Knowledge: { expectedTextKey: 'knowledge.emptyTitle' },
  KnowledgeEditor: { expectedTextKey: 'knowledge.editor.url', params: { kind: 'website' } },
};

const EMPTY_LIST_PATHS = [
  'broadcasts',
  'callbacks',
  'calls',
  'company-details',
  'invitations',
  'knowledge-sources',
  'labels',
  'locations',
  'me/passkeys',
  'me/sessions',
  'shifts',
  'templates',
];

jest.useFakeTimers();

beforeEach(() => {
  new FakeInbox({ conversations: [conversation], messages: [buildMessage({ conversationId })] });
  fakeServer.setResponse('GET /features', { items: [{ key: 'teamMap', enabled: true }] });
  fakeServer.setResponse('GET /numbers', { items: [number] });
  fakeServer.setResponse('GET /users', { items: [admin] });
  for (const path of EMPTY_LIST_PATHS) {
    fakeServer.setResponse(`GET /${path}`, { items: [], nextCursor: null });
  }
});

test('every registered screen has a case', () => {
  const stackGroups = Object.values(RootStack.config.groups);
  const registeredNames = [Tabs.config, ...stackGroups].flatMap(({ screens }) =>
    Object.keys(screens),
  );

  expect(['Tabs', ...Object.keys(SCREEN_CASES)].sort()).toEqual(registeredNames.sort());
});

test.each(Object.entries(SCREEN_CASES))(
  '%s renders',
  async (name, { expectedTextKey, params = {}, user = admin, prepareState }) => {
    await renderApp({ user });
    // The location screens are registered once the feature flags have loaded.
    await act(() => jest.runOnlyPendingTimersAsync());

    await act(async () => {
      prepareState?.();
      navigationRef.dispatch(CommonActions.navigate(name, params));
    });

    expect(await screen.findAllByText(i18n.t(expectedTextKey))).not.toHaveLength(0);
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  },
);
