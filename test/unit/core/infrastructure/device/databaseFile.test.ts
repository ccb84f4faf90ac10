import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { databaseFile } from '../../../../../src/core/infrastructure/device/databaseFile';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));

const ENCRYPTION_KEY = `x'${'ab'.repeat(32)}'`;
const FILE_OPTIONS = { name: 'satglass.db', location: 'wallet-data' };
const nativeDatabase = { execute: jest.fn(), close: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue(nativeDatabase);
});

it('rejects with encryption_unavailable and creates no file without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(databaseFile.open(ENCRYPTION_KEY)).rejects.toMatchObject({
    code: 'encryption_unavailable',
  });
  expect(open).not.toHaveBeenCalled();
});

it('passes the raw key unchanged', async () => {
  await databaseFile.open(ENCRYPTION_KEY);

  expect(open).toHaveBeenCalledWith({ ...FILE_OPTIONS, encryptionKey: ENCRYPTION_KEY });
});

it('binds the parameters and returns the rows', async () => {
  nativeDatabase.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ total: 3 }] });
  const connection = await databaseFile.open(ENCRYPTION_KEY);

  expect(await connection.execute('SELECT ? + ? AS total', [1, 2])).toEqual([{ total: 3 }]);
  expect(nativeDatabase.execute).toHaveBeenCalledWith('SELECT ? + ? AS total', [1, 2]);
});

it('closes the native handle', async () => {
  const connection = await databaseFile.open(ENCRYPTION_KEY);

  await connection.close();

  expect(nativeDatabase.close).toHaveBeenCalledTimes(1);
});

it('deletes without a key or a query, and passes no undefined option', async () => {
  await databaseFile.delete();

  expect(open.mock.calls).toStrictEqual([[FILE_OPTIONS]]);
  expect(nativeDatabase.execute).not.toHaveBeenCalled();
  expect(nativeDatabase.delete).toHaveBeenCalledWith();
});
