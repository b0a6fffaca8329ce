import { Mutex } from 'async-mutex';
import { buildPlaceholders, loadRecordStates } from './recordStates.js';
import { buildSettingStatement, readSetting } from '../settings.js';
import { buildStateStatements } from './stateStatements.js';

const getIndexSignature = ({ indexes, indexVersion }) =>
  `${indexVersion}:${Object.keys(indexes)}`;

/** The phone's copy of the server's records. Every change goes through here. */
export const createReplica = ({ database, recordTypes, notifyChange }) => {
  const typesByName = new Map(
    recordTypes.map(recordType => [recordType.name, recordType]),
  );
  const mutex = new Mutex();

  /** Stores `states` and runs `statements` in one transaction. */
  const commitStates = async (states, statements) => {
    await database.executeBatch([
      ...buildStateStatements(typesByName, states),
      ...statements,
    ]);
    notifyChange(...new Set(states.map(state => state.type)));
  };

  const rebuildOutdatedIndexes = async () => {
    const signatures = (await readSetting(database, 'indexSignatures')) ?? {};
    const outdatedTypes = recordTypes.filter(
      recordType =>
        signatures[recordType.name] !== getIndexSignature(recordType),
    );
    if (outdatedTypes.length === 0) {
      return;
    }
    const references = await database.query(
      `SELECT type, id FROM records WHERE type IN (${buildPlaceholders(outdatedTypes)})`,
      outdatedTypes.map(recordType => recordType.name),
    );
    const { states } = await loadRecordStates(database, references);
    const currentSignatures = Object.fromEntries(
      recordTypes.map(recordType => [
        recordType.name,
        getIndexSignature(recordType),
      ]),
    );
    await commitStates(states, [
      buildSettingStatement('indexSignatures', currentSignatures),
    ]);
  };

  return {
    database,
    commitStates,
    rebuildOutdatedIndexes,
    /** Serialises read-modify-write steps; the driver's batches cannot read. */
    runExclusive: step => mutex.runExclusive(step),
  };
};
