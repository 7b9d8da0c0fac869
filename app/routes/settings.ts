import { FeaturesScreen } from '@/components/features/features-screen';
import { ClosureEditorScreen } from '@/components/hours/closure-editor-screen';
import { OpeningHoursScreen } from '@/components/hours/opening-hours-screen';
import { OnCallScreen } from '@/components/on-call/on-call-screen';
import { ShiftEditorScreen } from '@/components/on-call/shift-editor-screen';

export const settingsScreens = {
  Features: FeaturesScreen,
  OnCall: OnCallScreen,
};

export const adminSettingsScreens = {
  OpeningHours: OpeningHoursScreen,
  ClosureEditor: ClosureEditorScreen,
  ShiftEditor: ShiftEditorScreen,
};
