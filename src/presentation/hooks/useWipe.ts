import { createContext, useContext } from 'react';

type WipeFunction = () => Promise<void>;

export const WipeContext = createContext<WipeFunction | null>(null);

/** Returns the function that deletes all data. It unmounts every screen, and never rejects. */
export function useWipe(): WipeFunction {
  const wipeData = useContext(WipeContext);
  if (wipeData === null) {
    throw new Error('useWipe must be called inside WipeContext');
  }
  return wipeData;
}
