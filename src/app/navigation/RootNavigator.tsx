import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppStore } from '../../presentation/hooks/useAppStore';
import type { RootStackParamList } from '../../presentation/navigation/routes';
import { AddWalletScreen } from '../../presentation/screens/addWallet/AddWalletScreen';
import { AddressDetailScreen } from '../../presentation/screens/addressDetail/AddressDetailScreen';
import { AddressLookupScreen } from '../../presentation/screens/addressLookup/AddressLookupScreen';
import { ExportGuideScreen } from '../../presentation/screens/exportGuide/ExportGuideScreen';
import { FindingGroupScreen } from '../../presentation/screens/findingGroup/FindingGroupScreen';
import { HomeScreen } from '../../presentation/screens/home/HomeScreen';
import { LabelTransferScreen } from '../../presentation/screens/labelTransfer/LabelTransferScreen';
import { LinkCheckScreen } from '../../presentation/screens/linkCheck/LinkCheckScreen';
import { LinkCheckResultScreen } from '../../presentation/screens/linkCheckResult/LinkCheckResultScreen';
import { OnboardingScreen } from '../../presentation/screens/onboarding/OnboardingScreen';
import { PrivacyReviewScreen } from '../../presentation/screens/privacyReview/PrivacyReviewScreen';
import { ScriptTypeCheckScreen } from '../../presentation/screens/scriptTypeCheck/ScriptTypeCheckScreen';
import { SearchScreen } from '../../presentation/screens/search/SearchScreen';
import { SettingsScreen } from '../../presentation/screens/settings/SettingsScreen';
import { SourceSettingsScreen } from '../../presentation/screens/sourceSettings/SourceSettingsScreen';
import { TransactionDetailScreen } from '../../presentation/screens/transactionDetail/TransactionDetailScreen';
import { TransactionIoScreen } from '../../presentation/screens/transactionIo/TransactionIoScreen';
import { UtxoDetailScreen } from '../../presentation/screens/utxoDetail/UtxoDetailScreen';
import { WalletDetailScreen } from '../../presentation/screens/walletDetail/WalletDetailScreen';
import { WalletInfoScreen } from '../../presentation/screens/walletInfo/WalletInfoScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppStore(state => state.preferences.onboarded);
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Home' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="SourceSettings" component={SourceSettingsScreen} />
      <Stack.Screen name="AddWallet" component={AddWalletScreen} />
      <Stack.Screen name="ExportGuide" component={ExportGuideScreen} />
      <Stack.Screen name="WalletDetail" component={WalletDetailScreen} />
      <Stack.Screen name="WalletInfo" component={WalletInfoScreen} />
      <Stack.Screen name="ScriptTypeCheck" component={ScriptTypeCheckScreen} />
      <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
      <Stack.Screen name="TransactionIo" component={TransactionIoScreen} />
      <Stack.Screen name="AddressDetail" component={AddressDetailScreen} />
      <Stack.Screen name="UtxoDetail" component={UtxoDetailScreen} />
      <Stack.Screen name="PrivacyReview" component={PrivacyReviewScreen} />
      <Stack.Screen name="FindingGroup" component={FindingGroupScreen} />
      <Stack.Screen name="LinkCheck" component={LinkCheckScreen} />
      <Stack.Screen name="LinkCheckResult" component={LinkCheckResultScreen} />
      <Stack.Screen name="AddressLookup" component={AddressLookupScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="LabelTransfer" component={LabelTransferScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
