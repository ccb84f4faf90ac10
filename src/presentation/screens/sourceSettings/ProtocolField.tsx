import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOnionHost } from '../../../core/domain/source/endpoint';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Text } from '../../components/base/Text';
import { hasProxy, type SourceFormValues } from './sourceFormValues';
import type { SourceForm } from './useSourceForm';

const PROTOCOL_OPTIONS = [
  { value: true, label: 'TLS' },
  { value: false, label: 'Plain' },
];

function PlainConnectionNote({ values }: { readonly values: SourceFormValues }): ReactElement {
  if (hasProxy(values) && isOnionHost(values.host)) {
    return (
      <Text variant="caption" tone="secondary">
        Tor encrypts the connection to an onion address.
      </Text>
    );
  }
  if (values.mode === 'own' && !hasProxy(values)) {
    return (
      <Text variant="caption" tone="secondary">
        Not encrypted. Use it only at home or over a VPN.
      </Text>
    );
  }
  return (
    <Text variant="caption" tone="warn">
      Not encrypted. {hasProxy(values) ? 'The last Tor relay' : 'Anyone on the network'} can see
      which addresses you watch and alter the answers.
    </Text>
  );
}

export function ProtocolField({ form }: { readonly form: SourceForm }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">Protocol</Text>
      <SegmentedControl
        label="Protocol"
        options={PROTOCOL_OPTIONS}
        value={form.values.useTls}
        onChange={useTls => form.updateValues({ useTls })}
      />
      {!form.values.useTls && <PlainConnectionNote values={form.values} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
