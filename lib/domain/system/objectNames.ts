import type { ObjectType } from "./controllerObjects";

const LABEL_BY_OBJECT_TYPE: Record<ObjectType, string> = {
  area: "Area",
  zone: "Zone",
  unit: "Light",
  thermostat: "Thermostat",
  sensor: "Sensor",
  accessPoint: "Door",
  audioZone: "Audio zone",
  audioSource: "Source",
  scene: "Scene",
  user: "User",
  message: "Message",
};

/** Returns `name`, or a label such as "Zone 4" when the object is unnamed or unknown. */
export function getObjectName(objectType: ObjectType, number: number, name: string | undefined): string {
  return name || `${LABEL_BY_OBJECT_TYPE[objectType]} ${number}`;
}
