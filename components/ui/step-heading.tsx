import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { CountBadge } from './count-badge';

type StepHeadingProps = { stepNumber: number; title: string };

export function StepHeading({ stepNumber, title }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <CountBadge count={stepNumber} />
      <AppText role="heading" weight="semibold" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  title: { flex: 1 },
});
