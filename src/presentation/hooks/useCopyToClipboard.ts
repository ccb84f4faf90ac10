import { useCallback } from 'react';
import { showToast } from '../components/base/toast';
import { useServices } from './useServices';

/** Returns a function that copies `text` and shows "`name` copied". */
export function useCopyToClipboard(): (text: string, name: string) => void {
  const { clipboard } = useServices().device;
  return useCallback(
    (text, name) => {
      clipboard.writeText(text);
      showToast(`${name} copied`);
    },
    [clipboard],
  );
}
