import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import { Button } from './button';
import { StateView } from './state-view';

type ErrorViewProps = {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  icon?: IconName;
  tone?: Tone;
};

export function ErrorView({
  onRetry,
  isRetrying,
  icon = 'cloud-alert-outline',
  tone = 'error',
  ...text
}: ErrorViewProps) {
  const { t } = useTranslation();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <StateView icon={icon} tone={tone} {...text}>
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          isCompact
          isLoading={isRetrying}
          onPress={onRetry}
        />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
