import type { Finding, FindingKind, Severity } from '../privacy/types';
import type { SourceConfig } from './types';

function createSourceFinding(kind: FindingKind, severity: Severity): Finding {
  return { kind, severity, refType: 'source', refId: 'source', occurrenceCount: 1 };
}

export function listSourceFindings({ mode, useTls }: SourceConfig): Finding[] {
  const findings: Finding[] = [];
  if (mode === 'direct_public') {
    findings.push(createSourceFinding('direct_public_source', 'high'));
  }
  if (mode !== 'own' && !useTls) {
    findings.push(createSourceFinding('plain_connection', 'warn'));
  }
  return findings;
}
