import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing, type ColorToken } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

type TemplateButtonsProps = { labels: string[]; color: ColorToken };

/** The labels of the buttons that the customer sees below a template. */
export function TemplateButtons({ labels, color }: TemplateButtonsProps) {
  const borderColor = useColorTokens()[color];

  return labels.map((label, index) => (
    <AppText
      key={index}
      variant="bodySmall"
      color={color}
      isCentered
      style={[styles.label, { borderColor }]}
    >
      {label}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  label: {
    borderTopWidth: StyleSheet.hairlineWidth,
    marginTop: spacing.xsmall,
    paddingTop: spacing.compact,
  },
});
