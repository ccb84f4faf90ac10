import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  listSuggestedServers,
  type SuggestedServer,
} from '../../../core/domain/source/publicServers';
import { elideMiddle } from '../../../shared/format/identifier';
import { SPACING } from '../../../shared/theme/layout';
import { ActionSheet, type SheetAction } from '../../components/base/ActionSheet';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { showErrorToast } from '../../components/base/toast';
import { WrapRow } from '../../components/base/WrapRow';
import { ScannerModal } from '../../components/ScannerModal';
import { SecretNotice } from '../../components/SecretNotice';
import { useServices } from '../../hooks/useServices';
import type { SourceForm } from './useSourceForm';

function describeServer({ host, useTls, network }: SuggestedServer): string {
  const parts = [elideMiddle(host, 18, 10), useTls ? 'TLS' : 'Plain'];
  return (network === 'testnet' ? [...parts, 'Test coins only'] : parts).join(' · ');
}

/** The ways to fill the server's fields without typing. None of them connects. */
export function ServerShortcuts({ form }: { readonly form: SourceForm }): ReactElement {
  const { clipboard } = useServices().device;
  const [openModal, setOpenModal] = useState<'scanner' | 'suggestions' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const { mode, host } = form.values;

  const suggestions = listSuggestedServers(mode).map((server): SheetAction => ({
    label: server.name,
    description: describeServer(server),
    icon: server.network === 'testnet' ? 'flask-outline' : 'server',
    isSelected: server.host === host,
    onPress: () =>
      form.updateValues({ host: server.host, port: String(server.port), useTls: server.useTls }),
  }));

  function pasteConnectionString(): void {
    clipboard.readText().then(form.applyConnectionString, showErrorToast);
  }

  return (
    <>
      <WrapRow style={styles.links}>
        {suggestions.length > 0 && (
          <Button
            variant="link"
            icon="format-list-bulleted"
            label="Public servers"
            onPress={() => setOpenModal('suggestions')}
          />
        )}
        <Button variant="link" icon="content-paste" label="Paste" onPress={pasteConnectionString} />
        <Button
          variant="link"
          icon="qrcode-scan"
          label="Scan QR"
          onPress={() => setOpenModal('scanner')}
        />
      </WrapRow>
      {form.isSecretRejected && <SecretNotice />}
      {form.connectionStringError !== null && <ErrorNotice error={form.connectionStringError} />}
      <ActionSheet
        isVisible={openModal === 'suggestions'}
        title="Not contacted until you test or save"
        actions={suggestions}
        onClose={closeModal}
      />
      <ScannerModal
        isVisible={openModal === 'scanner'}
        title="Scan server address"
        hint="Point the camera at the QR code on your node’s Electrum page."
        onScanned={form.applyConnectionString}
        onClose={closeModal}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the vertical spacing.
  links: { columnGap: SPACING.lg, rowGap: 0, marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
