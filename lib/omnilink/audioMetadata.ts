import type { AudioMetadataField } from "@/lib/controller/ControllerLink";
import { decodeText, encodeUint16, readUint16, readUint8 } from "./bytes";
import { MessageType } from "./message";
import { createMessage, createOptionalQuery, type Query, requireReplyField } from "./query";
import { isInRange, requireInteger, requireObjectNumber } from "./range";

const MAX_POSITION = 6;

type MetadataQuery = Query<AudioMetadataField | null>;

function createMetadataQuery(sourceNumber: number, position: number): MetadataQuery {
  const request = createMessage(MessageType.requestAudioMetadata, ...encodeUint16(sourceNumber), position);
  return createOptionalQuery(request, MessageType.audioMetadata, (data) => {
    requireReplyField("sourceNumber", readUint16(data, 0), sourceNumber);
    return { revision: readUint8(data, 2), position: readUint8(data, 3), text: decodeText(data.subarray(5)) };
  });
}

/**
 * Sources disagree on whether a controller returns the field at the requested position or the one after it,
 * so a repeated position costs a second request. A result is always above `position`, which ends any loop.
 */
export async function requestNextMetadataField(
  sourceNumber: number,
  position: number,
  send: (query: MetadataQuery) => Promise<AudioMetadataField | null>,
): Promise<AudioMetadataField | null> {
  requireObjectNumber("sourceNumber", sourceNumber);
  if (requireInteger("position", position, 0, MAX_POSITION) === MAX_POSITION) return null;
  let field = await send(createMetadataQuery(sourceNumber, position));
  if (field?.position === position) field = await send(createMetadataQuery(sourceNumber, position + 1));
  return field !== null && isInRange(field.position, position + 1, MAX_POSITION) ? field : null;
}
