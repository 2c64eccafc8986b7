import type { ExtendedThermostatFields } from "@/lib/domain/climate/thermostat";
import type { Unit, UnitProperties, UnitStatus } from "@/lib/domain/lights/unit";
import type {
  EntityByType,
  NamedObject,
  ObjectType,
  PropertiesByType,
  StatusByType,
} from "@/lib/domain/system/controllerObjects";

export type StatusOf<Type extends ObjectType> = Type extends keyof StatusByType ? StatusByType[Type] : never;
export type EntityOf<Type extends ObjectType> = Type extends keyof EntityByType
  ? EntityByType[Type]
  : NamedObject;

interface EntityParts<Type extends ObjectType> {
  properties: PropertiesByType[Type];
  status: StatusOf<Type>;
  countdownEndsAt: number | null;
  previous: EntityOf<Type> | undefined;
}

/** How the objects of one type become entities. */
export interface EntityRules<Type extends ObjectType> {
  /** Absent for the types that have a name only. */
  compose?(parts: EntityParts<Type>): EntityOf<Type>;
  /** Whether an object that `isReported` is listed without a name. */
  canBeUnnamed?: boolean;
  /** Whether a status shows that its object is in use, so that its properties are worth a request. */
  isReported?(status: StatusOf<Type>, isUnsolicited: boolean): boolean;
  isExcluded?(properties: PropertiesByType[Type]): boolean;
  getRemainingSeconds?(status: StatusOf<Type>): number;
}

const UNKNOWN_EXTENDED_FIELDS: ExtendedThermostatFields = {
  humidity: null,
  humidifySetpoint: null,
  dehumidifySetpoint: null,
  outdoorTemp: null,
  activities: [],
};

function interpretUnitStatus(
  properties: UnitProperties,
  status: UnitStatus,
  previous: Unit | undefined,
): Partial<Unit> {
  if (properties.kind === "flag") return { isOn: status.flagValue !== 0, level: null, sceneLetter: null };
  if (properties.kind === "room") return { level: null };

  // A switch that has once reported an intermediate level is a dimmer.
  const hasIntermediateLevel = status.level !== null && status.level > 0 && status.level < 100;
  const isDimmable = hasIntermediateLevel || previous?.kind === "dimmer";
  return properties.kind === "switch" && isDimmable ? { kind: "dimmer" } : {};
}

export const ENTITY_RULES: { [Type in ObjectType]: EntityRules<Type> } = {
  area: {
    compose: ({ properties, status, countdownEndsAt }) => ({ ...properties, ...status, countdownEndsAt }),
    canBeUnnamed: true,
    isReported: (status, isUnsolicited) => isUnsolicited || status.armState !== "off",
    isExcluded: (properties) => !properties.isEnabled,
    getRemainingSeconds: (status) => status.remainingExitSeconds || status.remainingEntrySeconds,
  },
  zone: {
    compose: ({ properties, status }) => ({ ...properties, ...status }),
    canBeUnnamed: true,
    // The condition alone proves nothing, because an unused zone has no wiring to read.
    isReported: (status, isUnsolicited) =>
      isUnsolicited || status.status === "bypassed" || status.latchedAlarm === "tripped",
    isExcluded: (properties) => properties.category === "sensor" || properties.category === "duress",
  },
  unit: {
    compose: ({ properties, status, countdownEndsAt, previous }) => ({
      ...properties,
      ...status,
      ...interpretUnitStatus(properties, status, previous),
      countdownEndsAt,
    }),
    isReported: (status) => status.isOn !== false,
    isExcluded: (properties) => properties.kind === "internal",
    getRemainingSeconds: (status) => status.remainingSeconds,
  },
  thermostat: {
    compose: ({ properties, status }) => ({ ...properties, ...UNKNOWN_EXTENDED_FIELDS, ...status }),
    canBeUnnamed: true,
    isReported: (status) => (status.currentTemp ?? status.heatSetpoint ?? status.coolSetpoint) !== null,
    isExcluded: (properties) => properties.type === "unused",
  },
  sensor: { compose: ({ properties, status }) => ({ ...properties, ...status }) },
  accessPoint: {
    compose: ({ properties, status, countdownEndsAt }) => ({ ...properties, ...status, countdownEndsAt }),
    getRemainingSeconds: (status) => status.remainingSeconds,
  },
  audioZone: { compose: ({ properties, status }) => ({ ...properties, ...status }) },
  audioSource: {},
  scene: {},
  user: {},
  message: {},
};
