import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/base/Button';
import { Dialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';

const NODE_GUIDES = [
  {
    name: 'Umbrel',
    steps:
      'Open the Electrs app and scan its QR code. It is usually umbrel.local, port 50001, Plain.',
  },
  {
    name: 'Start9',
    steps:
      'Copy the ssl:// address of the electrs service, paste it here, then trust its certificate.',
  },
  {
    name: 'RaspiBlitz',
    steps: 'Use the node’s IP address with port 50002 and TLS, or port 50001 and Plain.',
  },
  {
    name: 'Away from home',
    steps:
      'Use the node’s onion address and turn on “Connect through Tor”. On Android, start Orbot first.',
  },
];

export function NodeHelpButton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const closeDialog = (): void => setIsVisible(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label="How to connect your node"
        onPress={() => setIsVisible(true)}
      />
      <Dialog
        isVisible={isVisible}
        icon="server"
        title="Connect your node"
        message="It needs an Electrum server: electrs, Fulcrum or ElectrumX."
        footer={<Button label="Got it" onPress={closeDialog} />}
        onClose={closeDialog}
      >
        {NODE_GUIDES.map(({ name, steps }) => (
          <View key={name}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" tone="secondary">
              {steps}
            </Text>
          </View>
        ))}
      </Dialog>
    </>
  );
}
