import { useState, type ReactElement } from 'react';
import type {
  CandidatePreview,
  ImportPreview,
} from '../../../core/application/import/ImportService';
import { formatDerivationPath } from '../../../core/domain/descriptor/formatDescriptor';
import type { CandidateChoice } from '../../../core/domain/import/types';
import { selectGapLimit } from '../../../core/domain/import/selectGapLimit';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { Screen } from '../../components/base/Screen';
import { Introduction } from '../../components/Introduction';
import { WalletChooser, type WalletOption } from '../../components/WalletChooser';
import { describeDescriptorType } from '../../text/walletTexts';

const COMPARE_ADVICE = 'Pick the one whose first receive address matches your signing wallet.';

const INTRODUCTIONS = {
  wallet: {
    title: 'Which wallet should be watched?',
    message: `This export holds several. ${COMPARE_ADVICE} You can add the others afterwards.`,
  },
  script_type: {
    title: 'Which type of address do you use?',
    message: `This key does not say. ${COMPARE_ADVICE}`,
  },
  path_reading: {
    title: 'Which addresses are yours?',
    message: `Wallet apps read this descriptor in two ways. ${COMPARE_ADVICE}`,
  },
} as const;

function describeCandidate(
  { descriptor, warnings }: CandidatePreview,
  choice: CandidateChoice,
): Pick<WalletOption, 'title' | 'description'> {
  if (choice === 'path_reading') {
    return warnings.includes('no_change_chain')
      ? { title: 'One list of addresses', description: 'As Bitcoin Core reads it' }
      : { title: 'Receive and change addresses', description: 'As Nunchuk reads it' };
  }
  const { origin } = descriptor.keys[0];
  return {
    title: describeDescriptorType(descriptor),
    description: origin === null ? undefined : formatDerivationPath(origin.path),
  };
}

interface ChoiceStepProps {
  readonly preview: ImportPreview;
  readonly chosenGapLimit: number | null;
  readonly onChoose: (candidate: CandidatePreview) => void;
  readonly onEdit: () => void;
}

export function ChoiceStep({
  preview: { choice, candidates },
  chosenGapLimit,
  onChoose,
  onEdit,
}: ChoiceStepProps): ReactElement {
  const [selected, setSelected] = useState<CandidatePreview | null>(null);
  const options = candidates.map(candidate => ({
    ...candidate,
    ...describeCandidate(candidate, choice),
    gapLimit: selectGapLimit(candidate, chosenGapLimit),
    isSelected: candidate === selected,
    onSelect: () => setSelected(candidate),
  }));

  return (
    <Screen
      title="Add wallet"
      actionBar={
        <BottomActionBar>
          <Button variant="plain" label="Edit" onPress={onEdit} />
          <Button
            label="Continue"
            isDisabled={selected === null}
            onPress={() => selected !== null && onChoose(selected)}
          />
        </BottomActionBar>
      }
    >
      {choice !== 'none' && <Introduction {...INTRODUCTIONS[choice]} />}
      <WalletChooser options={options} />
    </Screen>
  );
}
