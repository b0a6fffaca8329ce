export const RECEIPTS_TOPIC = 'receipts';

// Any other failure may be temporary, so the receipt stays for another attempt.
const FINAL_ERROR_CODES = [
  'invalid_receipt',
  'receipt_expired',
  'receipt_in_use',
];

export const isReceiptRejected = error =>
  FINAL_ERROR_CODES.includes(error.code);

const createReceipts = ({ store, services }) => {
  const { api, database } = store;

  const listPendingReceipts = async () => {
    const rows = await database.query(
      'SELECT receipt FROM pending_receipts',
      [],
    );
    return rows.map(row => row.receipt);
  };

  const deleteReceipt = receipt =>
    database.executeBatch([
      ['DELETE FROM pending_receipts WHERE receipt = ?', [receipt]],
    ]);

  const sendReceipt = async receipt => {
    try {
      const { user } = await api.post('/api/purchases', { receipt });
      await deleteReceipt(receipt);
      store.requestSync();
      return user;
    } catch (error) {
      if (isReceiptRejected(error)) {
        await deleteReceipt(receipt);
      }
      throw error;
    } finally {
      store.notifyChange(RECEIPTS_TOPIC);
    }
  };

  /** Stores `receipt` durably, then sends it. Resolves with the updated user. */
  const redeemReceipt = async receipt => {
    await database.executeBatch([
      [
        'INSERT OR IGNORE INTO pending_receipts (receipt) VALUES (?)',
        [receipt],
      ],
    ]);
    return sendReceipt(receipt);
  };

  const sendPendingReceipts = async () => {
    const receipts = await listPendingReceipts();
    await Promise.allSettled(receipts.map(sendReceipt));
  };

  const unsubscribe = store.subscribe(event => {
    if (event.kind === 'synced') {
      sendPendingReceipts().catch(services.crashReports.recordError);
    }
  });

  return {
    redeemReceipt,
    countUnsyncedItems: async () => (await listPendingReceipts()).length,
    close: unsubscribe,
  };
};

/** Holds each paid receipt until the server has accepted or rejected it. */
export const receiptsModule = {
  name: 'receipts',
  migrations: [
    {
      name: 'receipts-1',
      statements: ['CREATE TABLE pending_receipts (receipt TEXT PRIMARY KEY)'],
    },
  ],
  createModule: createReceipts,
};
