import { isEqual } from "es-toolkit/predicate/isEqual";
import { createEmptyCollection, type Collection } from "@/lib/controller/sessionState";
import type { ObjectType, PropertiesByType } from "@/lib/domain/system/controllerObjects";
import { getObjectName } from "@/lib/domain/system/objectNames";
import { ENTITY_RULES, type EntityOf, type EntityRules, type StatusOf } from "./entityRules";

export const MAX_OBJECT_NUMBER = 511;

// Remaining time arrives in whole seconds, so two readings of one countdown differ by up to a second plus latency.
const COUNTDOWN_TOLERANCE_MS = 1_500;

type LoadFlags = Omit<Collection<unknown>, "byNumber" | "numbers">;

interface StatusEntry<Status> {
  status: Status;
  countdownEndsAt: number | null;
}

/** Everything known about the objects of one type. Updates cost O(1); `getSnapshot` copies only after a change. */
export class ObjectTable<Type extends ObjectType> {
  private readonly rules: EntityRules<Type>;
  private readonly propertiesByNumber = new Map<number, PropertiesByType[Type]>();
  private readonly statusEntriesByNumber = new Map<number, StatusEntry<StatusOf<Type>>>();
  private readonly entitiesByNumber = new Map<number, EntityOf<Type>>();
  private readonly reportedNumbers = new Set<number>();
  private readonly absentNumbers = new Set<number>();
  private snapshot = createEmptyCollection<EntityOf<Type>>();
  private hasChangedEntities = false;

  constructor(
    readonly objectType: Type,
    private readonly onChange: () => void,
  ) {
    this.rules = ENTITY_RULES[objectType];
  }

  get canBeUnnamed(): boolean {
    return this.rules.canBeUnnamed ?? false;
  }

  /** Whether a screen can show a status of this type, as an entity or as a summary such as "no lights on". */
  get hasVisibleStatus(): boolean {
    return this.rules.compose !== undefined && (this.entitiesByNumber.size > 0 || this.flags.isSummaryKnown);
  }

  get isEnumerationComplete(): boolean {
    return this.flags.enumeratedThroughNumber >= MAX_OBJECT_NUMBER;
  }

  get flags(): LoadFlags {
    return this.snapshot;
  }

  getEntity(number: number): EntityOf<Type> | undefined {
    return this.entitiesByNumber.get(number);
  }

  getProperties(number: number): PropertiesByType[Type] | undefined {
    return this.propertiesByNumber.get(number);
  }

  getStatus(number: number): StatusOf<Type> | undefined {
    return this.statusEntriesByNumber.get(number)?.status;
  }

  getCountdownEnd(number: number): number | null {
    return this.statusEntriesByNumber.get(number)?.countdownEndsAt ?? null;
  }

  listEntityNumbers(): number[] {
    return [...this.entitiesByNumber.keys()].sort((first, second) => first - second);
  }

  /** Whether a properties request for `number` would tell nothing new. */
  isIdentified(number: number): boolean {
    const isEnumerated = number <= this.flags.enumeratedThroughNumber;
    const isImpossible = number < 1 || number > MAX_OBJECT_NUMBER;
    return (
      isImpossible ||
      this.propertiesByNumber.has(number) ||
      this.absentNumbers.has(number) ||
      (isEnumerated && !this.canBeUnnamed)
    );
  }

  listUnidentifiedNumbers(): number[] {
    return [...this.reportedNumbers]
      .filter((number) => !this.isIdentified(number))
      .sort((first, second) => first - second);
  }

  needsIdentification(number: number): boolean {
    return this.reportedNumbers.has(number) && !this.isIdentified(number);
  }

  setProperties(properties: PropertiesByType[Type]): void {
    this.propertiesByNumber.set(properties.number, properties);
    this.updateEntity(properties.number);
  }

  setStatus(status: StatusOf<Type>, isUnsolicited: boolean): void {
    const previous = this.statusEntriesByNumber.get(status.number);
    this.statusEntriesByNumber.set(status.number, {
      status: { ...previous?.status, ...status },
      countdownEndsAt: this.computeCountdownEnd(status),
    });
    if (this.rules.isReported?.(status, isUnsolicited)) this.reportedNumbers.add(status.number);
    this.updateEntity(status.number);
  }

  patchStatus(number: number, fields: Partial<StatusOf<Type>>): void {
    const entry = this.statusEntriesByNumber.get(number);
    if (entry) this.setStatus({ ...entry.status, ...fields }, false);
  }

  markReported(number: number): void {
    this.reportedNumbers.add(number);
    this.updateEntity(number);
  }

  markAbsent(firstNumber: number, lastNumber: number): void {
    for (let number = firstNumber; number <= lastNumber; number += 1) this.absentNumbers.add(number);
  }

  /** A table that is already outdated keeps its earlier time. */
  markOutdated(lastCurrentAt: number | null): void {
    if (this.flags.isCurrent) this.setFlags({ isCurrent: false, lastCurrentAt });
  }

  setFlags(flags: Partial<LoadFlags>): void {
    if (isEqual({ ...this.snapshot, ...flags }, this.snapshot)) return;
    this.snapshot = { ...this.snapshot, ...flags };
    this.onChange();
  }

  getSnapshot(): Collection<EntityOf<Type>> {
    if (this.hasChangedEntities) {
      const hasNewEntities = this.entitiesByNumber.size !== this.snapshot.numbers.length;
      this.snapshot = {
        ...this.snapshot,
        byNumber: Object.fromEntries(this.entitiesByNumber),
        numbers: hasNewEntities ? this.listEntityNumbers() : this.snapshot.numbers,
      };
      this.hasChangedEntities = false;
    }
    return this.snapshot;
  }

  private computeCountdownEnd(status: StatusOf<Type>): number | null {
    const remainingSeconds = this.rules.getRemainingSeconds?.(status) ?? 0;
    if (remainingSeconds === 0) return null;

    const endsAt = Date.now() + remainingSeconds * 1_000;
    const previousEndsAt = this.getCountdownEnd(status.number);
    const isSameCountdown =
      previousEndsAt !== null &&
      previousEndsAt > Date.now() &&
      Math.abs(endsAt - previousEndsAt) < COUNTDOWN_TOLERANCE_MS;
    return isSameCountdown ? previousEndsAt : endsAt;
  }

  private updateEntity(number: number): void {
    const previous = this.entitiesByNumber.get(number);
    const entity = this.composeEntity(number, previous);
    if (entity === undefined || isEqual(entity, previous)) return;

    this.entitiesByNumber.set(number, entity);
    this.hasChangedEntities = true;
    this.onChange();
  }

  private composeEntity(number: number, previous: EntityOf<Type> | undefined): EntityOf<Type> | undefined {
    const stored = this.propertiesByNumber.get(number);
    if (stored === undefined || this.rules.isExcluded?.(stored)) return undefined;
    if (stored.name === "" && !(this.canBeUnnamed && this.reportedNumbers.has(number))) return undefined;

    const properties = { ...stored, name: getObjectName(this.objectType, number, stored.name) };
    if (this.rules.compose === undefined) return properties as NamedEntity<Type>;

    const entry = this.statusEntriesByNumber.get(number);
    return entry && this.rules.compose({ properties, ...entry, previous });
  }
}

// The entity of a type without a status is its properties.
type NamedEntity<Type extends ObjectType> = PropertiesByType[Type] & EntityOf<Type>;
