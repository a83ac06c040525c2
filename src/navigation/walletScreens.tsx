import { PayoutDetailScreen } from '../screens/wallet/PayoutDetailScreen';
import { PayoutSetupScreen } from '../screens/wallet/PayoutSetupScreen';
import { WalletHistoryScreen } from '../screens/wallet/WalletHistoryScreen';
import { RootStack } from './RootStack';

export function renderWalletScreens() {
  return (
    <>
      <RootStack.Screen name="WalletHistory" component={WalletHistoryScreen} />
      <RootStack.Screen name="PayoutSetup" component={PayoutSetupScreen} />
      <RootStack.Screen name="PayoutDetail" component={PayoutDetailScreen} />
    </>
  );
}
