import { useSessionStore } from '@/lib/session/session-store';

export function useIsAdmin(): boolean {
  return useSessionStore((state) => state.session?.user.role === 'admin');
}
