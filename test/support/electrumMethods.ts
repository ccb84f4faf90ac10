export const SUBSCRIBE = 'blockchain.scripthash.subscribe';
export const GET_HISTORY = 'blockchain.scripthash.get_history';
export const LIST_UNSPENT = 'blockchain.scripthash.listunspent';
export const GET_TRANSACTION = 'blockchain.transaction.get';
export const GET_HEADER = 'blockchain.block.header';
export const GET_TIP = 'blockchain.headers.subscribe';
