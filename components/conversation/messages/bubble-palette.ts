import type { ColorToken } from '@/constants/theme';
import type { MessageResponse } from '@/lib/api/generated';

export type BubblePalette = Record<'fill' | 'border' | 'text' | 'subtleText', ColorToken>;

const PALETTES = {
  incoming: {
    fill: 'surface',
    border: 'outlineVariant',
    text: 'onSurface',
    subtleText: 'onSurfaceSubtle',
  },
  outgoing: {
    fill: 'primary',
    border: 'primary',
    text: 'onPrimary',
    subtleText: 'onPrimarySubtle',
  },
  failed: {
    fill: 'errorContainer',
    border: 'errorContainer',
    text: 'onSurface',
    subtleText: 'error',
  },
} satisfies Record<string, BubblePalette>;

export function getBubblePalette({ direction, status }: MessageResponse): BubblePalette {
  if (direction === 'in') return PALETTES.incoming;
  return status === 'failed' ? PALETTES.failed : PALETTES.outgoing;
}
