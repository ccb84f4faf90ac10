import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getExposureLevel, type ExposureLevel } from '../../core/domain/source/exposure';
import type { SourceConfig } from '../../core/domain/source/types';
import type { Tone } from '../../shared/theme/colors';
import { useTheme } from '../hooks/useTheme';
import { Badge } from './base/Badge';

const SHIELD_PATH = 'M12 1 3 5v6c0 5.6 3.8 10.7 9 12 5.2-1.3 9-6.4 9-12V5z';

interface BadgeAppearance {
  readonly label: string;
  readonly tone: Tone;
  /** Cut out of the shield, so that colour is not the only signal. */
  readonly markPath: string;
}

const APPEARANCES: Readonly<Record<ExposureLevel, BadgeAppearance>> = {
  private: {
    label: 'Private',
    tone: 'success',
    markPath: 'M10.5 17 6 12.5l1.8-1.8 2.7 2.7 5.7-5.7L18 9.5z',
  },
  anonymous: {
    label: 'IP hidden',
    tone: 'info',
    markPath: 'M12 4v16.2c3.4-1.3 6.4-4.9 6.4-9.2V6.7z',
  },
  exposed: {
    label: 'IP exposed',
    tone: 'high',
    markPath: 'M10.7 6h2.6v7h-2.6zM10.7 15h2.6v2.6h-2.6z',
  },
};

export function ExposureBadge({
  source,
}: {
  readonly source: Pick<SourceConfig, 'mode'>;
}): ReactElement {
  const { tones } = useTheme();
  const { label, tone, markPath } = APPEARANCES[getExposureLevel(source)];
  const shield = (
    <Svg width={13} height={13} viewBox="0 0 24 24" aria-hidden>
      <Path d={SHIELD_PATH + markPath} fill={tones[tone]} fillRule="evenodd" />
    </Svg>
  );
  return <Badge label={label} tone={tone} leading={shield} />;
}
