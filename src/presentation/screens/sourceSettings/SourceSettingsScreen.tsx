import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { Notice } from '../../components/base/Notice';
import { Screen } from '../../components/base/Screen';
import { showErrorToast } from '../../components/base/toast';
import { useCertificateProblem } from '../../hooks/useCertificateProblem';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSource } from '../../hooks/useSource';
import type { ScreenProps } from '../../navigation/routes';
import { CertificateDialog } from './CertificateDialog';
import { CertificateNotice } from './CertificateNotice';
import { EndpointFields } from './EndpointFields';
import { ModeSelector } from './ModeSelector';
import { NodeHelpButton } from './NodeHelpButton';
import { ProtocolField } from './ProtocolField';
import { ProxyFields } from './ProxyFields';
import { ServerShortcuts } from './ServerShortcuts';
import { createFormValues, hasUnsavedChanges, toSourceConfig } from './sourceFormValues';
import { TestStatus } from './TestStatus';
import { useSourceActions } from './useSourceActions';
import { useSourceForm } from './useSourceForm';
import { useSourceTest } from './useSourceTest';

export function SourceSettingsScreen({
  navigation,
  route,
}: ScreenProps<'SourceSettings'>): ReactElement {
  const onboardingMode = route.params?.onboardingMode;
  const { preferences } = useServices();
  const savedSource = useSource();
  const isOnline = useIsOnline();
  const syncProblem = useCertificateProblem();
  const test = useSourceTest();
  const form = useSourceForm(createFormValues(savedSource, onboardingMode), test.resetTest);
  const isEdited = hasUnsavedChanges(form.values, savedSource);
  const { discardDialog, allowLeaving } = useDiscardGuard(isEdited);
  const actions = useSourceActions(test, leaveScreen);
  const config = toSourceConfig(form.values);
  const testStatus = test.state.status;

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (testStatus === 'idle') {
      return undefined;
    }
    Keyboard.dismiss();
    // The native scroll view has the result's height only in the next frame.
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [testStatus]);

  async function leaveScreen(): Promise<void> {
    allowLeaving();
    if (onboardingMode !== undefined) {
      await preferences.updatePreferences({ onboarded: true });
      navigation.reset({ index: 0, routes: [{ name: 'Home' }] });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const actionBar = (
    <BottomActionBar>
      <Button
        variant="plain"
        icon="pulse"
        label="Test"
        isDisabled={!isOnline || actions.isSaving || testStatus === 'running'}
        onPress={() => form.submitConfig(actions.testSource)}
      />
      <Button
        label="Save"
        isLoading={actions.isSaving}
        onPress={() => form.submitConfig(actions.saveSource)}
      />
    </BottomActionBar>
  );

  return (
    <Screen
      title="Blockchain source"
      headerActions={<NodeHelpButton />}
      actionBar={actionBar}
      scrollRef={scrollRef}
    >
      {!isOnline && (
        <Notice
          tone="secondary"
          icon="cloud-off-outline"
          title="You are offline"
          message="You can save now, and test when you are back online."
        />
      )}
      {syncProblem !== null && !isEdited && testStatus === 'idle' && (
        <CertificateNotice
          problem={syncProblem}
          onReview={() => actions.reviewCertificate(syncProblem, config)}
        />
      )}
      <ModeSelector mode={config.mode} onChange={mode => form.updateValues({ mode })} />
      <EndpointFields form={form} target="server" />
      <ServerShortcuts form={form} />
      <ProtocolField form={form} />
      <ProxyFields form={form} />
      <TestStatus
        test={test}
        config={config}
        onReviewCertificate={problem => actions.reviewCertificate(problem, config)}
      />
      {onboardingMode !== undefined && (
        <Button
          variant="link"
          label="Set up later"
          onPress={() => leaveScreen().catch(showErrorToast)}
        />
      )}
      {actions.reviewedProblem !== null && (
        <CertificateDialog
          problem={actions.reviewedProblem}
          isVisible={actions.isReviewVisible}
          onApprove={actions.approveCertificate}
          onClose={actions.closeReview}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
