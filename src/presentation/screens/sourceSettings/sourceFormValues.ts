import type { FieldErrors, ResolverResult } from 'react-hook-form';
import {
  isSameSource,
  parsePort,
  parseProxyHost,
  parseServerHost,
} from '../../../core/domain/source/sourceRules';
import type { Endpoint, SourceConfig, SourceMode } from '../../../core/domain/source/types';
import { describeError } from '../../errors/describeError';

const DEFAULT_TLS_PORT = 50002;
/** Where Orbot and the Tor daemon listen. */
const DEFAULT_PROXY: Endpoint = { host: '127.0.0.1', port: 9050 };

export interface SourceFormValues {
  readonly mode: SourceMode;
  readonly host: string;
  readonly port: string;
  readonly useTls: boolean;
  /** The switch of own-server mode. The other modes decide for themselves. */
  readonly isOwnServerProxied: boolean;
  readonly proxyHost: string;
  readonly proxyPort: string;
}

export type TextFieldName = 'host' | 'port' | 'proxyHost' | 'proxyPort';

export function createFormValues(
  source: SourceConfig | null,
  onboardingMode: SourceMode | undefined,
): SourceFormValues {
  const proxy = source?.proxy ?? DEFAULT_PROXY;
  return {
    mode: onboardingMode ?? source?.mode ?? 'own',
    host: source?.host ?? '',
    port: String(source?.port ?? DEFAULT_TLS_PORT),
    useTls: source?.useTls ?? true,
    isOwnServerProxied: source?.mode === 'own' && source.proxy !== null,
    proxyHost: proxy.host,
    proxyPort: String(proxy.port),
  };
}

export function hasProxy({ mode, isOwnServerProxied }: SourceFormValues): boolean {
  return mode === 'tor_public' || (mode === 'own' && isOwnServerProxied);
}

/** Does not validate. */
export function toSourceConfig(values: SourceFormValues): SourceConfig {
  return {
    mode: values.mode,
    host: values.host,
    port: Number(values.port),
    useTls: values.useTls,
    proxy: hasProxy(values) ? { host: values.proxyHost, port: Number(values.proxyPort) } : null,
  };
}

export function hasUnsavedChanges(values: SourceFormValues, source: SourceConfig | null): boolean {
  return source === null ? values.host !== '' : !isSameSource(toSourceConfig(values), source);
}

/** The form's resolver. It applies the rules that `SourceService` applies, field by field. */
export function validateFormValues(values: SourceFormValues): ResolverResult<SourceFormValues> {
  const errors: FieldErrors<Record<TextFieldName, string>> = {};
  function validateField(name: TextFieldName, parse: (text: string) => unknown): void {
    try {
      parse(values[name]);
    } catch (error) {
      errors[name] = { type: 'validate', message: describeError(error).message };
    }
  }

  validateField('host', text => parseServerHost(text, values.mode, hasProxy(values)));
  validateField('port', parsePort);
  if (hasProxy(values)) {
    validateField('proxyHost', parseProxyHost);
    validateField('proxyPort', parsePort);
  }
  return Object.keys(errors).length === 0 ? { values, errors: {} } : { values: {}, errors };
}
