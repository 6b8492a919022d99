/** Reads and writes single records as `{ version, data }` JSON, without ever losing stored data. */

const FORMAT_VERSION = 1;

function serializeRecord(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined for a missing or corrupt record, so that the schema supplies the defaults. */
function parseRecord(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

export function createRecordStorage(storage, onReadError) {
  const lastTextByKey = new Map();
  /** Keys whose content is unknown. Writing to one could destroy valid data. */
  const unreadableKeys = new Set();

  async function readData(key) {
    try {
      const record = parseRecord(await storage.getItem(key));
      if (record?.version > FORMAT_VERSION) {
        throw new Error(`${key} has format version ${record.version}, expected ${FORMAT_VERSION}`);
      }
      return record?.data;
    } catch (error) {
      unreadableKeys.add(key);
      onReadError(error);
      return undefined;
    }
  }

  return {
    async readRecord(key, schema) {
      const data = schema.parse(await readData(key));
      lastTextByKey.set(key, serializeRecord(data));
      return data;
    },

    /** Does nothing if `data` equals what was last read or written. */
    async writeRecord(key, data) {
      const text = serializeRecord(data);
      if (text === lastTextByKey.get(key)) return;
      if (unreadableKeys.has(key)) throw new Error(`${key} is read-only after a failed read`);
      lastTextByKey.set(key, text);
      try {
        await storage.setItem(key, text);
      } catch (error) {
        lastTextByKey.delete(key);
        throw error;
      }
    },
  };
}
