/** Times are Unix milliseconds, except `blocks.time`, which is in seconds as in a header. */
export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE wallets (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    kind TEXT NOT NULL,
    key_text TEXT NOT NULL UNIQUE,
    descriptor_text TEXT NOT NULL,
    first_address TEXT NOT NULL UNIQUE,
    script_type TEXT NOT NULL,
    threshold INTEGER,
    key_count INTEGER NOT NULL,
    network TEXT NOT NULL,
    gap_limit INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    last_sync_at INTEGER,
    sync_state TEXT NOT NULL DEFAULT 'idle',
    sync_error TEXT,
    genesis_hash TEXT,
    tip_height INTEGER,
    tip_hash TEXT,
    confirmed_sats INTEGER NOT NULL DEFAULT 0,
    pending_sats INTEGER NOT NULL DEFAULT 0,
    pending_change_sats INTEGER NOT NULL DEFAULT 0,
    transaction_count INTEGER NOT NULL DEFAULT 0,
    utxo_count INTEGER NOT NULL DEFAULT 0,
    receive_address_count INTEGER NOT NULL DEFAULT 0,
    change_address_count INTEGER NOT NULL DEFAULT 0
  )`,

  // Rows past the wallet's receive_address_count or change_address_count are a derivation cache.
  `CREATE TABLE addresses (
    wallet_id TEXT NOT NULL REFERENCES wallets ON DELETE CASCADE,
    chain TEXT NOT NULL,
    address_index INTEGER NOT NULL,
    address TEXT NOT NULL,
    script TEXT NOT NULL,
    script_hash TEXT NOT NULL,
    status TEXT,
    is_used INTEGER GENERATED ALWAYS AS (status IS NOT NULL),
    was_used INTEGER NOT NULL DEFAULT 0,
    receive_count INTEGER NOT NULL DEFAULT 0,
    confirmed_sats INTEGER NOT NULL DEFAULT 0,
    pending_sats INTEGER NOT NULL DEFAULT 0,
    pending_change_sats INTEGER NOT NULL DEFAULT 0,
    balance_sats INTEGER GENERATED ALWAYS AS (confirmed_sats + pending_sats),
    PRIMARY KEY (wallet_id, chain, address_index)
  ) WITHOUT ROWID`,
  'CREATE UNIQUE INDEX addresses_by_address ON addresses (wallet_id, address)',
  `CREATE INDEX reused_addresses_by_address
    ON addresses (wallet_id, address, receive_count) WHERE receive_count > 1`,

  // net_sats is the sum over the wallet's transactions in the block.
  `CREATE TABLE blocks (
    wallet_id TEXT NOT NULL REFERENCES wallets ON DELETE CASCADE,
    height INTEGER NOT NULL,
    hash TEXT NOT NULL,
    time INTEGER NOT NULL,
    net_sats INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (wallet_id, height)
  ) WITHOUT ROWID`,

  // sort_height orders mempool transactions after every block. A coinbase has input_count 0.
  `CREATE TABLE transactions (
    wallet_id TEXT NOT NULL REFERENCES wallets ON DELETE CASCADE,
    txid TEXT NOT NULL,
    block_height INTEGER,
    sort_height INTEGER GENERATED ALWAYS AS (COALESCE(block_height, 2147483647)) STORED,
    net_sats INTEGER NOT NULL,
    fee_sats INTEGER,
    vsize INTEGER NOT NULL,
    is_coinbase INTEGER NOT NULL,
    input_count INTEGER NOT NULL,
    own_input_count INTEGER NOT NULL,
    output_count INTEGER NOT NULL,
    own_output_count INTEGER NOT NULL,
    first_seen_at INTEGER NOT NULL,
    PRIMARY KEY (wallet_id, txid)
  ) WITHOUT ROWID`,
  `CREATE INDEX transactions_by_height
    ON transactions (wallet_id, sort_height, first_seen_at, txid, net_sats, fee_sats)`,

  // For an input, script and value_sats are those of the previous output, or null while unknown.
  // own_address is null for an input or output that is not the wallet's.
  `CREATE TABLE transaction_io (
    wallet_id TEXT NOT NULL,
    txid TEXT NOT NULL,
    side TEXT NOT NULL CHECK (side IN ('in', 'out')),
    n INTEGER NOT NULL,
    previous_txid TEXT,
    previous_vout INTEGER,
    script TEXT,
    value_sats INTEGER,
    own_address TEXT,
    PRIMARY KEY (wallet_id, txid, side, n),
    FOREIGN KEY (wallet_id, txid) REFERENCES transactions ON DELETE CASCADE
  ) WITHOUT ROWID`,
  `CREATE INDEX transaction_io_by_address
    ON transaction_io (wallet_id, own_address) WHERE own_address IS NOT NULL`,
  `CREATE INDEX transaction_io_by_outpoint
    ON transaction_io (wallet_id, previous_txid, previous_vout) WHERE previous_txid IS NOT NULL`,
  `CREATE INDEX transaction_io_by_payee
    ON transaction_io (script) WHERE side = 'out' AND own_address IS NULL`,

  `CREATE TABLE utxos (
    wallet_id TEXT NOT NULL,
    txid TEXT NOT NULL,
    vout INTEGER NOT NULL,
    address TEXT NOT NULL,
    value_sats INTEGER NOT NULL,
    block_height INTEGER,
    sort_height INTEGER GENERATED ALWAYS AS (COALESCE(block_height, 2147483647)) STORED,
    PRIMARY KEY (wallet_id, txid, vout),
    FOREIGN KEY (wallet_id, txid) REFERENCES transactions ON DELETE CASCADE
  ) WITHOUT ROWID`,
  'CREATE INDEX utxos_by_value ON utxos (wallet_id, value_sats)',
  'CREATE INDEX utxos_by_height ON utxos (wallet_id, sort_height)',
  'CREATE INDEX utxos_by_address ON utxos (wallet_id, address)',

  // Downloads of a sync that has not committed yet.
  `CREATE TABLE checkpoint_transactions (
    id INTEGER PRIMARY KEY,
    wallet_id TEXT NOT NULL REFERENCES wallets ON DELETE CASCADE,
    txid TEXT NOT NULL,
    raw_hex TEXT NOT NULL
  )`,

  // wallet_id is null for a finding about the source.
  `CREATE TABLE findings (
    id INTEGER PRIMARY KEY,
    wallet_id TEXT REFERENCES wallets ON DELETE CASCADE,
    kind TEXT NOT NULL,
    severity TEXT NOT NULL,
    ref_type TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    occurrence_count INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (wallet_id, ref_id, kind)
  )`,
  'CREATE INDEX findings_by_kind ON findings (kind, wallet_id)',

  // Notes and reviews refer to no derived row, so they survive syncs, reorgs and spends.
  `CREATE TABLE finding_reviews (
    wallet_id TEXT NOT NULL REFERENCES wallets ON DELETE CASCADE,
    kind TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    occurrence_count INTEGER NOT NULL,
    PRIMARY KEY (wallet_id, kind, ref_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE notes (
    wallet_id TEXT NOT NULL REFERENCES wallets ON DELETE CASCADE,
    ref_type TEXT NOT NULL CHECK (ref_type IN ('tx', 'address', 'utxo')),
    ref_id TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (wallet_id, ref_type, ref_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE source_config (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mode TEXT NOT NULL,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    use_tls INTEGER NOT NULL,
    proxy_host TEXT,
    proxy_port INTEGER,
    last_tip_height INTEGER,
    last_test_at INTEGER
  )`,

  // endpoint is the lower-case host:port. pinned_sha256 is null when the system trusted the server.
  `CREATE TABLE certificates (
    endpoint TEXT PRIMARY KEY,
    pinned_sha256 TEXT
  )`,

  `CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unit TEXT NOT NULL DEFAULT 'btc',
    biometric_lock INTEGER NOT NULL DEFAULT 0,
    hide_balances INTEGER NOT NULL DEFAULT 0,
    onboarded INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO preferences (id) VALUES (1)',
];
