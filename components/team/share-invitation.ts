import { Share } from 'react-native';

import { copyText } from '@/lib/feedback/clipboard';
import { i18n } from '@/lib/i18n';

/** Copies `url` instead if the share sheet cannot open. */
export function shareInvitation(url: string): void {
  Share.share({ message: i18n.t('team.invitations.shareText', { url }) }).catch(() =>
    copyText(url),
  );
}
