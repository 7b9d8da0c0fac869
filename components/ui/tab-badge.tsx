import { CountBadge } from './count-badge';

type TabBadgeProps = { count: number };

export function TabBadge({ count }: TabBadgeProps) {
  return <CountBadge count={count} fill="negativeFill" />;
}
