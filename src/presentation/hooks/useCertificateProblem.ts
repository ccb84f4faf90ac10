import {
  readCertificateProblem,
  type CertificateProblem,
} from '../../core/domain/source/certificateProblem';
import { formatEndpoint } from '../../core/domain/source/endpoint';
import { useSource } from './useSource';
import { useWallets } from './useWallets';

/** Returns the certificate of the saved source that stopped a wallet's last sync, or null. */
export function useCertificateProblem(): CertificateProblem | null {
  const source = useSource();
  const wallets = useWallets();
  if (source === null || !source.useTls) {
    return null;
  }
  const problem = wallets
    .map(({ syncError }) => syncError && readCertificateProblem(syncError))
    .find(candidate => candidate && formatEndpoint(candidate.endpoint) === formatEndpoint(source));
  return problem ?? null;
}
