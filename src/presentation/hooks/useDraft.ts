import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useSession } from './useSession';

/**
 * Like `useState`, but the value survives the lock, which unmounts every screen. It is held in
 * memory under `key`, and any other unmount discards it. It must not hold text that the
 * secret guard has not accepted.
 */
export function useDraft<Value>(
  key: string,
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const { drafts, services } = useSession();
  const [value, setValue] = useState(() =>
    drafts.has(key) ? (drafts.get(key) as Value) : initialValue,
  );

  useEffect(() => {
    drafts.delete(key);
    return () => {
      if (services.lock.isLocked()) {
        drafts.set(key, value);
      }
    };
  }, [drafts, services, key, value]);

  return [value, setValue];
}
