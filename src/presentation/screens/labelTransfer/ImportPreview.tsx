import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  selectNotesToSave,
  type LabelImportPlan,
  type PlannedNote,
} from '../../../core/domain/notes/labelImportPlan';
import { formatNoteKey, MAX_NOTE_LENGTH } from '../../../core/domain/notes/noteRules';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatCount } from '../../../shared/format/number';
import { SPACING } from '../../../shared/theme/layout';
import { Badge } from '../../components/base/Badge';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/ListCard';
import { SwitchRow } from '../../components/base/SwitchRow';
import { Text } from '../../components/base/Text';
import { showErrorToast, showToast } from '../../components/base/toast';
import { NoteRow } from '../../components/NoteRow';
import { SectionListScreen } from '../../components/SectionListScreen';
import { useServices } from '../../hooks/useServices';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  readonly wallet: Wallet;
  readonly plan: LabelImportPlan;
  readonly onClose: () => void;
}

export function ImportPreview({ wallet, plan, onClose }: ImportPreviewProps): ReactElement {
  const { labelTransfer } = useServices();
  const [replacesNotes, setReplacesNotes] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const noteCount = selectNotesToSave(plan, { replacesNotes }).length;
  const sections = useMemo(
    () => [
      { title: 'Different from your notes', items: plan.replacements },
      { title: 'New notes', items: plan.additions },
    ],
    [plan],
  );

  // The header arrow, Android's back button and the iOS swipe all return to the first step.
  usePreventRemove(true, onClose);

  async function applyImport(): Promise<void> {
    setIsSaving(true);
    try {
      await labelTransfer.applyImport(plan, { replacesNotes });
      showToast(`${formatCount(noteCount, 'note')} imported`);
      onClose();
    } catch (error) {
      setIsSaving(false);
      showErrorToast(error);
    }
  }

  return (
    <SectionListScreen
      title="Review the import"
      header={
        <View style={styles.header}>
          <ImportSummary wallet={wallet} plan={plan} />
          {plan.replacements.length > 0 && (
            <ListCard>
              <SwitchRow
                title="Replace my notes"
                subtitle={`${formatCount(plan.replacements.length, 'note')} will be ${replacesNotes ? 'overwritten' : 'kept'}`}
                value={replacesNotes}
                onChange={setReplacesNotes}
              />
            </ListCard>
          )}
        </View>
      }
      sections={sections}
      getItemKey={formatNoteKey}
      renderItem={note => <PlannedNoteRow note={note} />}
      actionBar={
        <BottomActionBar>
          <Button variant="plain" label="Cancel" onPress={onClose} />
          <Button
            label={noteCount === 0 ? 'Import' : `Import ${formatCount(noteCount, 'note')}`}
            isDisabled={noteCount === 0}
            isLoading={isSaving}
            onPress={applyImport}
          />
        </BottomActionBar>
      }
    />
  );
}

function PlannedNoteRow({ note }: { readonly note: PlannedNote }): ReactElement {
  return (
    <NoteRow note={note}>
      {note.previousText !== null && (
        <Text variant="caption" tone="warn">{`Your note: ${note.previousText}`}</Text>
      )}
      {note.isTruncated && (
        <Badge tone="info" label={`Shortened to ${MAX_NOTE_LENGTH} characters`} />
      )}
    </NoteRow>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
