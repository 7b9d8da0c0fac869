import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorToken } from '@/constants/theme';

import { AppText } from './app-text';

type SectionHeadingProps = {
  title: string;
  /** Right-aligned supporting text. */
  detail?: string;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({
  title,
  detail,
  color = 'onSurfaceSubtle',
  style,
}: SectionHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="labelSmall" color={color} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="labelMedium" color="onSurfaceSubtle">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xsmall,
  },
  title: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
