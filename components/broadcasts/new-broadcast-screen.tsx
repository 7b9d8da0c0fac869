import { useTranslation } from 'react-i18next';

import { ScheduleFields } from '@/components/templates/schedule-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { Section } from '@/components/ui/section';

import { AudienceCounts } from './audience-counts';
import { AudienceSection } from './audience-section';
import { TemplateSection } from './template-section';
import { useBroadcastForm } from './use-broadcast-form';

export function NewBroadcastScreen() {
  const { t } = useTranslation();
  const { template, input, audience, counts, ...form } = useBroadcastForm();
  const count = counts?.data?.receivingCount;
  const labelKey = input.isScheduled ? 'broadcasts.form.schedule' : 'broadcasts.form.send';

  return (
    <FormScreen
      title={t('broadcasts.form.title')}
      footer={
        <Button
          icon={input.isScheduled ? 'send-clock' : 'send'}
          label={count ? t(labelKey, { count }) : t('broadcasts.form.submit')}
          isDisabled={!count}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TemplateSection template={template} input={input} onSelect={form.selectTemplate} />
      <AudienceSection
        audience={audience}
        counts={counts && <AudienceCounts query={counts} />}
        onChange={form.changeAudience}
      />
      <Section title={t('templates.schedule.title')}>
        <Card>
          <ScheduleFields control={input.form.control} />
        </Card>
      </Section>
    </FormScreen>
  );
}
