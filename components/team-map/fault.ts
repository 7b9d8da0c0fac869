import type { GeoPoint } from '@/lib/api/generated';

/** The point from which "Nearest to fault" measures. */
export type Fault = { point: GeoPoint; address?: string | null; isApproximate?: boolean };
