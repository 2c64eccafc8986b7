import { uniq } from "es-toolkit/array/uniq";
import type { AudioMetadataField, ControllerLink } from "@/lib/controller/ControllerLink";
import type { LoadContext } from "./LoadContext";
import type { LoadTask } from "./LoadScheduler";

/** Returns null when the metadata changed between two fields; the next heartbeat reads it again. */
async function* readMetadataText(link: ControllerLink, sourceNumber: number): LoadTask<string | null> {
  const fields: AudioMetadataField[] = [];
  for (;;) {
    yield;
    const field = await link.requestAudioMetadata(sourceNumber, fields.at(-1)?.position ?? 0);
    if (field === null) break;
    if (field.revision !== (fields[0] ?? field).revision) return null;
    fields.push(field);
  }
  return uniq(fields.map((field) => field.text.trim()).filter(Boolean)).join(" · ");
}

/** Reads the now-playing text of each source that a zone is playing. */
export async function* readNowPlaying({ link, cache, store }: LoadContext): LoadTask {
  const table = cache.tables.audioZone;
  const sourceNumbers = table.listEntityNumbers().flatMap((number) => {
    const audioZone = table.getEntity(number);
    return audioZone?.on && audioZone.source !== 0 ? [audioZone.source] : [];
  });

  for (const sourceNumber of uniq(sourceNumbers)) {
    const text = yield* readMetadataText(link, sourceNumber);
    store.setState(({ nowPlayingBySourceNumber }) => ({
      nowPlayingBySourceNumber: { ...nowPlayingBySourceNumber, [sourceNumber]: text ?? "" },
    }));
  }
}
