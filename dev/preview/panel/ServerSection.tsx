import { type ReactElement, useEffect, useState } from 'react';
import type { BridgeClient } from '../bridge/BridgeClient';
import type { ServerSwitches } from '../bridge/protocol';
import {
  OWN_SERVER_HOST,
  PLAIN_PORT,
  PROXY_ENDPOINT,
  PUBLIC_SERVER_HOST,
  TLS_PORT,
} from '../sampleEndpoints';
import { Checkbox, Section } from './fields';

export function ServerSection({ bridge }: { bridge: BridgeClient }): ReactElement {
  const [switches, setSwitches] = useState({ isServerSlow: false, isProxyRunning: true });
  useEffect(() => {
    void bridge.callMethod('getServerSwitches').then(setSwitches);
  }, [bridge]);

  function changeSwitches(changes: Partial<ServerSwitches>): void {
    setSwitches({ ...switches, ...changes });
    void bridge.callMethod('setServerSwitches', { ...switches, ...changes });
  }

  return (
    <Section title="Fake servers">
      <dl>
        <dt>Plain</dt>
        <dd>{`${OWN_SERVER_HOST}:${PLAIN_PORT}`}</dd>
        <dt>TLS, self-signed</dt>
        <dd>{`${OWN_SERVER_HOST}:${TLS_PORT}`}</dd>
        <dt>Public, same ports</dt>
        <dd>{PUBLIC_SERVER_HOST}</dd>
        <dt>Tor proxy, any host</dt>
        <dd>{`${PROXY_ENDPOINT.host}:${PROXY_ENDPOINT.port}`}</dd>
      </dl>
      <Checkbox
        label="Slow server"
        isChecked={switches.isServerSlow}
        onChange={isServerSlow => changeSwitches({ isServerSlow })}
      />
      <Checkbox
        label="Tor proxy running"
        isChecked={switches.isProxyRunning}
        onChange={isProxyRunning => changeSwitches({ isProxyRunning })}
      />
    </Section>
  );
}
