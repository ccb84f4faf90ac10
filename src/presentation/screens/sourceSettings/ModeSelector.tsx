import type { ReactElement } from 'react';
import type { SourceMode } from '../../../core/domain/source/types';
import { Notice } from '../../components/base/Notice';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { SOURCE_MODE_TEXTS, SOURCE_MODES } from '../../text/sourceTexts';

const MODE_OPTIONS = SOURCE_MODES.map(mode => ({
  value: mode,
  label: SOURCE_MODE_TEXTS[mode].shortTitle,
}));

interface ModeSelectorProps {
  readonly mode: SourceMode;
  readonly onChange: (mode: SourceMode) => void;
}

/** The three modes, and who learns what in the selected one. */
export function ModeSelector({ mode, onChange }: ModeSelectorProps): ReactElement {
  const { exposureTitle, exposureDetail, icon, tone } = SOURCE_MODE_TEXTS[mode];
  return (
    <>
      <SegmentedControl
        label="Source mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={onChange}
      />
      <Notice title={exposureTitle} message={exposureDetail} icon={icon} tone={tone} />
    </>
  );
}
