import { CompaniesScreen } from '@/components/company/companies-screen';
import { CompanyEditorScreen } from '@/components/company/company-editor-screen';
import { FeaturesScreen } from '@/components/features/features-screen';
import { ClosureEditorScreen } from '@/components/hours/closure-editor-screen';
import { OpeningHoursScreen } from '@/components/hours/opening-hours-screen';
import { LinkNumberScreen } from '@/components/numbers/link-number-screen';
import { NumberSettingsScreen } from '@/components/numbers/number-settings-screen';
import { NumbersScreen } from '@/components/numbers/numbers-screen';
import { OnCallScreen } from '@/components/on-call/on-call-screen';
import { ShiftEditorScreen } from '@/components/on-call/shift-editor-screen';
import { InviteScreen } from '@/components/team/invite-screen';
import { MemberScreen } from '@/components/team/member-screen';
import { TeamScreen } from '@/components/team/team-screen';

export const settingsScreens = {
  Features: FeaturesScreen,
  OnCall: OnCallScreen,
};

export const adminSettingsScreens = {
  OpeningHours: OpeningHoursScreen,
  ClosureEditor: ClosureEditorScreen,
  ShiftEditor: ShiftEditorScreen,
  Numbers: NumbersScreen,
  LinkNumber: LinkNumberScreen,
  NumberSettings: NumberSettingsScreen,
  Companies: CompaniesScreen,
  CompanyEditor: CompanyEditorScreen,
  Team: TeamScreen,
  Member: MemberScreen,
  Invite: InviteScreen,
};
