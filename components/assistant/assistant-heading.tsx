import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';

type AssistantHeadingProps = { title?: string };

/** Marks the text below it as written by the AI. */
export function AssistantHeading({ title }: AssistantHeadingProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Icon name="creation" size={14} color="accent" />
      <AppText variant="labelMedium" weight="semibold" color="accent">
        {title ?? t('thread.assistant')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.xsmall },
});
