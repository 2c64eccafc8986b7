import { formatCount } from "@/lib/domain/text/formatCount";
import type { ReadFailure } from "@/lib/stores/persistence/RecordStorage";
import type { UnreadableRecord } from "@/lib/stores/persistence/Repository";
import { CAMERA_PREFIX, PROFILE_PREFIX, SETTINGS_KEY } from "@/lib/stores/persistence/storageKeys";

function formatNonzeroCount(count: number, noun: string): string[] {
  return count === 0 ? [] : [formatCount(count, noun)];
}

/** Lists the records with this `failure`, such as "2 controllers, 1 camera and your settings". */
export function describeUnreadableRecords(records: UnreadableRecord[], failure: ReadFailure): string {
  const keys = records.filter((record) => record.failure === failure).map(({ key }) => key);
  const countKeys = (prefix: string): number => keys.filter((key) => key?.startsWith(prefix)).length;
  const parts = [
    ...(keys.includes(null) ? ["your controllers", "cameras"] : []),
    ...formatNonzeroCount(countKeys(PROFILE_PREFIX), "controller"),
    ...formatNonzeroCount(countKeys(CAMERA_PREFIX), "camera"),
    ...(keys.includes(SETTINGS_KEY) ? ["your settings"] : []),
  ];
  return [parts.slice(0, -1).join(", "), ...parts.slice(-1)].filter(Boolean).join(" and ");
}
