import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ListCard } from '../../components/base/ListCard';
import { Notice } from '../../components/base/Notice';
import { SwitchRow } from '../../components/base/SwitchRow';
import { EndpointFields } from './EndpointFields';
import { hasProxy } from './sourceFormValues';
import type { SourceForm } from './useSourceForm';

const IOS_TOR_MESSAGE =
  'Orbot for iOS offers apps no proxy. Enter the Tor proxy of a node on your network, or use Direct while Orbot’s VPN is on. Satglass cannot check that VPN.';

export function ProxyFields({ form }: { readonly form: SourceForm }): ReactElement {
  const { values, updateValues } = form;
  return (
    <>
      {values.mode === 'own' && (
        <ListCard>
          <SwitchRow
            title="Connect through Tor"
            subtitle="Needed for a node’s onion address"
            value={values.isOwnServerProxied}
            onChange={isOwnServerProxied => updateValues({ isOwnServerProxied })}
          />
        </ListCard>
      )}
      {hasProxy(values) && <EndpointFields form={form} target="proxy" />}
      {hasProxy(values) && Platform.OS === 'ios' && (
        <Notice tone="secondary" title="Tor on iPhone" message={IOS_TOR_MESSAGE} />
      )}
    </>
  );
}
