import { useContext } from 'react';
import { SessionContext, type Session } from '../store/session';

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession must be called inside SessionContext');
  }
  return session;
}
