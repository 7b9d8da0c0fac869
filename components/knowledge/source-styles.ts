import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { KnowledgeKind, KnowledgeStatus } from '@/lib/api/generated';

type IconStyle = { icon: IconName; tone: Tone };

export const KIND_STYLES: Record<KnowledgeKind, IconStyle> = {
  website: { icon: 'web', tone: 'primary' },
  document: { icon: 'file-document-outline', tone: 'teal' },
  note: { icon: 'text', tone: 'warning' },
};

export const STATUS_STYLES: Record<KnowledgeStatus, IconStyle> = {
  pending: { icon: 'progress-clock', tone: 'primary' },
  ready: { icon: 'check', tone: 'success' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
};
