import type { SensorProperties, SensorStatus } from "@/lib/domain/climate/sensor";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { readUint16, readUint8 } from "@/lib/omnilink/bytes";
import { decodeHumidity, decodeTemperature } from "@/lib/omnilink/temperature";

const KIND_BY_SENSOR_TYPE: Partial<Record<number, SensorProperties["kind"]>> = {
  81: "outdoorTemperature",
  82: "temperature",
  83: "temperature",
  84: "humidity",
  85: "outdoorTemperature",
  86: "temperature",
  87: "temperature",
};

export function decodeSensorStatus(record: Uint8Array): SensorStatus {
  const reading = readUint8(record, 3);
  return {
    number: readUint16(record, 0),
    temperature: decodeTemperature(reading),
    humidity: decodeHumidity(reading),
  };
}

export function decodeSensorProperties(object: NamedObject, data: Uint8Array): SensorProperties {
  return { ...object, kind: KIND_BY_SENSOR_TYPE[readUint8(data, 7)] ?? "other" };
}
