import type { PanelMethods } from '../bridge/protocol';
import { listSamples } from './listSamples';
import type { PreviewSession } from './PreviewSession';
import { addSampleWallets, completeOnboarding } from './seedAppData';

const SLOW_ROUND_TRIP_MS = 2_000;
const PAYMENT_SATS = 125_000;

export function createPanelMethods(session: PreviewSession): PanelMethods {
  const { history, network } = session;
  const { chain } = history;

  return {
    listSamples: async () => listSamples(),
    getServerSwitches: async () => ({
      isServerSlow: network.server.roundTripMs > 0,
      isProxyRunning: network.isProxyRunning,
    }),
    async setServerSwitches({ isServerSlow, isProxyRunning }) {
      network.setRoundTrip(isServerSlow ? SLOW_ROUND_TRIP_MS : 0);
      await network.setProxyRunning(isProxyRunning);
    },
    async deleteAppData() {
      await session.deleteAppData();
      return 'Deleted the database and its key.';
    },
    async restoreSampleWallets() {
      await session.deleteAppData();
      await session.useServices(async services => {
        await completeOnboarding(services);
        await addSampleWallets(services, history);
      });
      return 'Added and synced the three sample wallets.';
    },
    async receivePayment() {
      history.simulators.savings.receivePayment(PAYMENT_SATS);
      return `Sent ${PAYMENT_SATS} sats to Savings.`;
    },
    async mineBlock() {
      const { height } = chain.mineBlock({ time: Math.floor(Date.now() / 1000) });
      return `Mined block ${height}.`;
    },
    async reorganizeChain() {
      chain.reorganize({ confirmsMempool: false });
      return `Replaced block ${chain.tip.height}. Its transactions are pending again.`;
    },
  };
}
