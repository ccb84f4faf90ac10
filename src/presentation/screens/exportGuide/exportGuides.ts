export interface ExportGuide {
  readonly walletName: string;
  readonly steps: readonly string[];
  readonly note?: string;
}

export const SOFTWARE_WALLET_GUIDES: readonly ExportGuide[] = [
  {
    walletName: 'Bitcoin Core',
    steps: [
      'Run the command listdescriptors for your wallet, with nothing after it.',
      'Copy the whole answer and paste it into Satglass.',
      'Choose the address type to watch.',
    ],
    note: 'Never add “true” to the command. That lists your private keys.',
  },
  {
    walletName: 'BlueWallet',
    steps: [
      'Open the wallet, then its settings.',
      'Tap Show Wallet XPUB. For a vault, tap Export Coordination Setup.',
      'Scan the code, or copy the text and paste it into Satglass.',
    ],
    note: 'Do not use the backup export. It holds your recovery phrase.',
  },
  {
    walletName: 'Electrum',
    steps: [
      'Open the Wallet menu and choose Information.',
      'Copy the master public key and paste it into Satglass.',
    ],
    note: 'This covers single-key wallets. Do not paste the wallet file: it can hold your seed.',
  },
  {
    walletName: 'Nunchuk',
    steps: [
      'Open the wallet and choose View wallet config.',
      'In the menu at the top right, choose Export wallet configuration, then BSMS.',
      'Copy the text of the file and paste it into Satglass.',
    ],
  },
  {
    walletName: 'Sparrow',
    steps: [
      'Open the wallet’s Settings tab.',
      'Under Script Policy, click the QR button beside Descriptor.',
      'Scan the code with Satglass.',
    ],
  },
  {
    walletName: 'Specter Desktop',
    steps: [
      'Open the wallet’s Settings, then Export.',
      'Choose Export to wallet software.',
      'Copy the wallet data and paste it into Satglass.',
    ],
  },
];

export const HARDWARE_WALLET_GUIDES: readonly ExportGuide[] = [
  {
    walletName: 'Coldcard',
    steps: [
      'Go to Advanced/Tools, Export Wallet, then Descriptor.',
      'Confirm the account, and choose the address type that you use.',
      'Show it as a QR code and scan it, or save the file and paste its text.',
    ],
    note: 'Do not use Master XPUB. Your addresses come from the account’s key.',
  },
  {
    walletName: 'Jade',
    steps: [
      'Unlock Jade and open Options.',
      'Choose Wallet, then Export Xpub.',
      'Scan the code with Satglass.',
    ],
  },
  {
    walletName: 'Ledger Live',
    steps: [
      'Open your Bitcoin account, then its settings: the wrench or the cog.',
      'Open Advanced logs.',
      'Copy the whole text and paste it into Satglass.',
    ],
    note: 'The whole text names your address type. The xpub alone does not.',
  },
  {
    walletName: 'Passport',
    steps: [
      'On the account, choose Manage Account, then Connect Wallet.',
      'Choose Sparrow, and a single-signature export by QR code.',
      'Scan the code with Satglass, and choose the address type to watch.',
    ],
  },
  {
    walletName: 'SeedSigner',
    steps: [
      'With your seed loaded, choose Export Xpub.',
      'Choose Single Sig, then the address type that you use.',
      'Go on to the QR code and scan it with Satglass.',
    ],
    note: 'Never scan your SeedQR. It is your recovery phrase.',
  },
  {
    walletName: 'Trezor Suite',
    steps: [
      'Open your Bitcoin account, then its Details tab.',
      'Click Show public key.',
      'Copy the key and paste it into Satglass.',
    ],
  },
];
