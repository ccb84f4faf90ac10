import { createRoot } from 'react-dom/client';
import { BridgeClient } from '../bridge/BridgeClient';
import { Preview } from './Preview';

createRoot(document.getElementById('root') as HTMLElement).render(
  <Preview bridge={new BridgeClient()} />,
);
