import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { HeaderTitle } from './header-title';
import { IconButton } from './icon-button';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the back arrow with a close icon and removes the border. */
  isModal?: boolean;
};

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, actions, isModal }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const borderColor = useColorTokens().outlineVariant;

  return (
    <View style={[styles.header, !isModal && { borderBottomWidth: 1, borderColor }]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        color="onSurface"
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <HeaderTitle title={title} subtitle={subtitle} />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxsmall,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xsmall,
  },
});
