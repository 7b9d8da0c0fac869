import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import { registerCache } from '@/lib/cache/persistence';

import { ChecklistHeader } from './checklist-header';
import { useSetupSteps, type SetupStep } from './setup-steps';

const useChecklistStore = create(() => ({ isDismissed: false }));

registerCache('checklist', useChecklistStore);

type StepRowProps = { step: SetupStep; isNext: boolean };

function StepRow({ step: { isDone, ...rowProps }, isNext }: StepRowProps) {
  const { t } = useTranslation();

  if (isDone) {
    return (
      <SettingsRow
        {...rowProps}
        icon="check-bold"
        tone="success"
        aria-label={t('onboarding.doneStep', { title: rowProps.title })}
      />
    );
  }
  const startTag = isNext && <Tag tone="primary" label={t('onboarding.start')} />;
  return <SettingsRow {...rowProps} trailing={rowProps.trailing ?? startTag} />;
}

/** An admin's first steps. Renders nothing once all are done or the admin has dismissed it. */
export function SetupChecklist() {
  const steps = useSetupSteps();
  const isDismissed = useChecklistStore((state) => state.isDismissed);
  const nextStep = steps.find((step) => !step.isDone);

  if (isDismissed || !nextStep || steps.some((step) => step.isDone === undefined)) return null;
  return (
    <RowGroup dividerInset={0}>
      <ChecklistHeader
        doneCount={steps.filter((step) => step.isDone).length}
        stepCount={steps.length}
        onDismiss={() => useChecklistStore.setState({ isDismissed: true })}
      />
      {steps.map((step) => (
        <StepRow key={step.title} step={step} isNext={step === nextStep} />
      ))}
    </RowGroup>
  );
}
