import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { Text } from '../../components/base/Text';
import { TextField } from '../../components/base/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SourceForm } from './useSourceForm';

const PORT_FIELD_WIDTH = 88;
const MIN_HOST_FIELD_WIDTH = 160;
/** A longer host, such as an onion address, is repeated in full under the field. */
const MAX_VISIBLE_HOST_LENGTH = 28;

interface EndpointFieldsProps {
  readonly form: SourceForm;
  readonly target: 'server' | 'proxy';
}

/** A host and a port side by side, with their errors at full width below them. */
export function EndpointFields({ form, target }: EndpointFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isProxy = target === 'proxy';
  const host = useController({ control: form.control, name: isProxy ? 'proxyHost' : 'host' });
  const port = useController({ control: form.control, name: isProxy ? 'proxyPort' : 'port' });
  const errorMessages = [host, port].flatMap(({ fieldState }) => fieldState.error?.message ?? []);
  useAnnouncement(errorMessages.join(' ') || null);

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <TextField
          ref={host.field.ref}
          label={isProxy ? 'Tor proxy host' : 'Host'}
          placeholder="Name or IP address"
          value={host.field.value}
          isInvalid={host.fieldState.invalid}
          isVerbatim
          onChangeText={text => form.updateText(host.field.name, text)}
          onBlur={isProxy ? undefined : form.splitHostField}
          style={[styles.host, { flexBasis: MIN_HOST_FIELD_WIDTH * fontScale }]}
        />
        <TextField
          ref={port.field.ref}
          label="Port"
          accessibilityLabel={isProxy ? 'Tor proxy port' : 'Port'}
          value={port.field.value}
          isInvalid={port.fieldState.invalid}
          keyboardType="number-pad"
          onChangeText={text => form.updateText(port.field.name, text)}
          style={{ width: PORT_FIELD_WIDTH * fontScale }}
        />
      </View>
      {host.field.value.length > MAX_VISIBLE_HOST_LENGTH && (
        <Text variant="monoSmall" tone="secondary" numberOfLines={3} aria-hidden>
          {host.field.value}
        </Text>
      )}
      {errorMessages.map(message => (
        <Text key={message} variant="caption" tone="high">
          {message}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  host: { flexGrow: 1, flexShrink: 1 },
});
