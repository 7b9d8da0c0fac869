import { ChangePasswordScreen } from '@/components/account/change-password-screen';
import { DevicesScreen } from '@/components/account/devices-screen';
import { PasskeysScreen } from '@/components/account/passkeys-screen';
import { ProfileScreen } from '@/components/account/profile-screen';
import { TotpSetupScreen } from '@/components/mfa/totp-setup-screen';
import { TwoFactorScreen } from '@/components/mfa/two-factor-screen';

export const accountScreens = {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  Passkeys: PasskeysScreen,
  TwoFactor: TwoFactorScreen,
  TotpSetup: TotpSetupScreen,
};
