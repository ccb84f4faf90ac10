import { useStore } from 'zustand';
import type { AppState } from '../store/appStore';
import { useSession } from './useSession';

/** `selector` must return a primitive or a part of the state, never a new object. */
export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useSession().store, selector);
}
