import { attempt } from "es-toolkit/util/attempt";
import { nanoid } from "nanoid/non-secure";
import type { ZodType } from "zod";
import type { KeyValueStorage, ListableStorage } from "@/services/Services";
import { envelopeSchema, FORMAT_VERSION, versionSchema } from "./recordSchemas";
import { getOwnerRecordKey, getSecretKey } from "./storageKeys";

/** "unavailable": the storage refused the read, which a later attempt can resolve. */
export type ReadFailure = "damaged" | "newerVersion" | "unavailable";

export interface StoredRecord<Data> {
  data: Data;
  secret: string | null;
  sortIndex: number;
}

export type ReadResult<Data> =
  { status: "read"; record: StoredRecord<Data> } | { status: "absent" } | { status: ReadFailure };

interface RecordMetadata {
  sortIndex: number;
  secretKey: string | null;
  secret: string | null;
}

/**
 * Stores versioned records, each with an optional secret. A changed secret goes to a new secure store entry,
 * and the record's single write switches to it, so an interruption leaves either the old pair or the new one.
 * The caller serializes all calls except concurrent reads.
 */
export class RecordStorage {
  private readonly metadataByKey = new Map<string, RecordMetadata>();
  private lastSortIndex = 0;

  constructor(
    private readonly keyValueStorage: ListableStorage,
    private readonly secureStorage: KeyValueStorage,
  ) {}

  async readRecord<Data>(key: string, schema: ZodType<Data>): Promise<ReadResult<Data>> {
    try {
      const text = await this.keyValueStorage.getItem(key);
      if (text === null) return { status: "absent" };

      const [, json] = attempt<unknown, Error>(() => JSON.parse(text));
      const version = versionSchema.safeParse(json).data?.version ?? FORMAT_VERSION;
      if (version > FORMAT_VERSION) return { status: "newerVersion" };

      const envelope = envelopeSchema.safeParse(json).data;
      const data = schema.safeParse(envelope?.data).data;
      if (envelope === undefined || data === undefined) return { status: "damaged" };

      const { sortIndex, secretKey } = envelope;
      this.lastSortIndex = Math.max(this.lastSortIndex, sortIndex);
      const secret = secretKey === null ? null : await this.secureStorage.getItem(secretKey);
      this.metadataByKey.set(key, { sortIndex, secretKey, secret });
      return { status: "read", record: { data, secret, sortIndex } };
    } catch {
      return { status: "unavailable" };
    }
  }

  /** Rejects, without writing, a `value` that `schema` could not read back. Omits the fields that `schema` lacks. */
  async writeRecord<Data>(
    key: string,
    schema: ZodType<Data>,
    value: Data,
    secret: string | null,
  ): Promise<void> {
    const data = schema.parse(value);
    const previous = this.metadataByKey.get(key);
    const sortIndex = previous?.sortIndex ?? ++this.lastSortIndex;
    const secretKey = previous?.secret === secret ? previous.secretKey : await this.writeSecret(key, secret);

    await this.keyValueStorage.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, sortIndex, secretKey, data }),
    );
    this.metadataByKey.set(key, { sortIndex, secretKey, secret });
  }

  async removeRecord(key: string): Promise<void> {
    await this.keyValueStorage.removeItem(key);
    this.metadataByKey.delete(key);
  }

  /** Removes each secret that none of `recordKeys` refers to. Keeps every secret of an unreadable record. */
  async removeUnreferencedSecrets(secretKeys: string[], recordKeys: ReadonlySet<string>): Promise<void> {
    for (const secretKey of secretKeys) {
      const recordKey = getOwnerRecordKey(secretKey);
      if (recordKeys.has(recordKey) && (await this.isSecretReferenced(recordKey, secretKey))) continue;
      await this.secureStorage.removeItem(secretKey);
      await this.keyValueStorage.removeItem(secretKey);
    }
  }

  private async isSecretReferenced(recordKey: string, secretKey: string): Promise<boolean> {
    const metadata = this.metadataByKey.get(recordKey);
    if (metadata === undefined || metadata.secretKey === secretKey) return true;
    // A write that was rejected can still have reached the disk.
    const text = await this.keyValueStorage.getItem(recordKey);
    return text !== null && text.includes(secretKey);
  }

  private async writeSecret(recordKey: string, secret: string | null): Promise<string | null> {
    if (secret === null) return null;
    const secretKey = getSecretKey(recordKey, nanoid(10));
    await this.keyValueStorage.setItem(secretKey, "");
    await this.secureStorage.setItem(secretKey, secret);
    return secretKey;
  }
}
