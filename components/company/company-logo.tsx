import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentImage } from '@/components/attachments/attachment-image';
import { IconTile } from '@/components/ui/icon-tile';
import { lightColors, radii } from '@/constants/theme';

type CompanyLogoProps = { logoId: string | null; height: 40 | 64; width?: number };

/** The background is white in both themes, as on a quote. */
export function CompanyLogo({ logoId, height, width = height }: CompanyLogoProps) {
  const { t } = useTranslation();

  if (!logoId) return <IconTile icon="office-building-outline" size={height} />;
  return (
    <AttachmentImage
      attachment={{ id: logoId }}
      accessibilityLabel={t('company.logo')}
      contentFit="contain"
      style={[styles.logo, { height, width }]}
    />
  );
}

const styles = StyleSheet.create({
  logo: { backgroundColor: lightColors.surface, borderRadius: radii.small },
});
