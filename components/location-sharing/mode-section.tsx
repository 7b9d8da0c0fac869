import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { LocationSharingResponse, SharingMode } from '@/lib/api/generated';
import { formatWindow } from '@/lib/location/formatting';
import { changeSharingMode } from '@/lib/location/sharing-actions';

const MODE_OPTIONS = [
  { mode: 'off', icon: 'map-marker-off-outline', tone: 'neutral' },
  { mode: 'openingHours', icon: 'clock-outline', tone: 'primary' },
  { mode: 'onCall', icon: 'phone-alert-outline', tone: 'warning' },
  { mode: 'always', icon: 'infinity', tone: 'teal' },
] as const;

type ModeSectionProps = { sharing: LocationSharingResponse };

export function ModeSection({ sharing }: ModeSectionProps) {
  const { t } = useTranslation();
  const modeChange = useMutation({ mutationFn: changeSharingMode });
  const selectedMode = modeChange.isPending ? modeChange.variables : sharing.mode;

  function describeMode(mode: SharingMode): string {
    if (mode === 'off' || mode === 'always') return t(`sharing.hints.${mode}`);
    if (mode === 'openingHours' && !sharing.hasOpeningHours) return t('sharing.hints.noHours');
    const window = mode === 'onCall' ? sharing.nextOnCallWindow : sharing.nextOpeningHoursWindow;
    return window ? formatWindow(window) : t('sharing.window.none');
  }

  return (
    <>
      {sharing.mode !== 'off' && !sharing.isThisDevice && (
        <Banner
          tone="primary"
          icon="cellphone-marker"
          title={t('sharing.otherDevice.title')}
          action={{
            label: t('sharing.otherDevice.action'),
            isLoading: modeChange.isPending,
            onPress: () => modeChange.mutate(sharing.mode),
          }}
        />
      )}
      <Section title={t('sharing.modeHeading')}>
        <RowGroup>
          {MODE_OPTIONS.map(({ mode, ...appearance }) => (
            <RadioRow
              key={mode}
              {...appearance}
              title={t(`sharing.modes.${mode}`)}
              subtitle={describeMode(mode)}
              isSelected={mode === selectedMode}
              onSelect={() => modeChange.mutate(mode)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
