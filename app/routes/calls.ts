import { ActiveCallScreen } from '@/components/calls/active/active-call-screen';
import { KeypadScreen } from '@/components/calls/keypad/keypad-screen';
import { SipAccountScreen } from '@/components/calls/settings/sip-account-screen';

const options = { animation: 'slide_from_bottom' } as const;

export const callScreens = {
  Keypad: { screen: KeypadScreen, options },
  ActiveCall: { screen: ActiveCallScreen, options },
};

export const adminCallScreens = { SipAccount: SipAccountScreen };
