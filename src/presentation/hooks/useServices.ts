import type { Services } from '../../core/application/services';
import { useSession } from './useSession';

export function useServices(): Services {
  return useSession().services;
}
