import type { ReactElement } from 'react';
import type { Severity } from '../../core/domain/privacy/types';
import { IconTile } from './base/IconTile';
import { SeverityMark } from './base/SeverityMark';

interface SeverityTileProps {
  readonly severity: Severity;
  readonly isReviewed: boolean;
}

export function SeverityTile({ severity, isReviewed }: SeverityTileProps): ReactElement {
  return isReviewed ? (
    <IconTile icon="check" tone="secondary" />
  ) : (
    <IconTile tone={severity}>
      <SeverityMark severity={severity} />
    </IconTile>
  );
}
