import { TotpSetupScreen } from '@/components/mfa/totp-setup-screen';
import { TwoFactorScreen } from '@/components/mfa/two-factor-screen';

export const accountScreens = {
  TwoFactor: TwoFactorScreen,
  TotpSetup: TotpSetupScreen,
};
