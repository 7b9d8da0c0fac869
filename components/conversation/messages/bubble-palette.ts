import type { ColorToken } from '@/constants/theme';
import type { MessageResponse } from '@/lib/api/generated';

type BubblePalette = Record<'fill' | 'border' | 'text' | 'subtleText' | 'link', ColorToken>;

const PALETTES = {
  incoming: {
    fill: 'surface',
    border: 'outlineVariant',
    text: 'onSurface',
    subtleText: 'onSurfaceSubtle',
    link: 'accent',
  },
  outgoing: {
    fill: 'primary',
    border: 'primary',
    text: 'onPrimary',
    subtleText: 'onPrimarySubtle',
    link: 'onPrimary',
  },
  assistant: {
    fill: 'primaryContainer',
    border: 'primaryOutline',
    text: 'onSurface',
    subtleText: 'onSurfaceVariant',
    link: 'accent',
  },
  failed: {
    fill: 'errorContainer',
    border: 'errorContainer',
    text: 'onSurface',
    subtleText: 'error',
    link: 'error',
  },
} satisfies Record<string, BubblePalette>;

export function getBubblePalette({
  direction,
  status,
  authorType,
}: MessageResponse): BubblePalette {
  if (direction === 'in') return PALETTES.incoming;
  if (status === 'failed') return PALETTES.failed;
  return authorType === 'ai' ? PALETTES.assistant : PALETTES.outgoing;
}
