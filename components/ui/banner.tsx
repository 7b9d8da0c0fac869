import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';

type BannerProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ tone, icon, title, message, action, style }: BannerProps) {
  const { foreground, container } = tones[tone];
  const backgroundColor = useColorTokens()[container];

  return (
    <View style={[styles.banner, action && styles.bannerWithAction, { backgroundColor }, style]}>
      <Icon name={icon} color={foreground} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        <AppText variant="bodySmall" weight="semibold" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="labelMedium" color={foreground}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="text" color={foreground} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: spacing.medium,
  },
  bannerWithAction: { paddingRight: spacing.xxsmall },
  text: { flex: 1, paddingLeft: spacing.medium, paddingVertical: spacing.regular },
  action: { maxWidth: '40%' },
});
