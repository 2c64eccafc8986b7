import type { GlyphName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/theme/tones";
import type { Unit, UnitKind } from "@/lib/domain/lights/unit";
import { isLightKind } from "@/lib/domain/lights/unitRules";

type IconRule = [namePattern: RegExp, icon: GlyphName];

// The first matching rule applies.
const LIGHT_ICON_RULES: IconRule[] = [
  [/\bfans?\b/i, "ceiling-fan"],
  [/\b(porch|patio|deck|dock|path|yard|garden|drive|driveway|outdoor|outside)\b/i, "outdoor-lamp"],
  [/\blamps?\b/i, "lamp"],
  [/\b(dining|chandelier|pendants?)\b/i, "ceiling-light"],
];

const LOAD_ICON_RULES: IconRule[] = [
  [/\b(pool|spa)\b/i, "pool"],
  [/\b(water (heater|htr)|hot water|boiler)\b/i, "water-boiler"],
  [/\b(sprinklers?|irrigation)\b/i, "sprinkler-variant"],
  [/\bpump\b/i, "pump"],
  [/\bfans?\b/i, "fan"],
  [/\b(heat|heater|warmer)\b/i, "radiator"],
];

function findIcon(rules: IconRule[], name: string): GlyphName | undefined {
  return rules.find(([namePattern]) => namePattern.test(name))?.[1];
}

/** `kind` is the result of `getUnitKind`. */
export function getUnitIcon(unit: Unit, kind: UnitKind): GlyphName {
  if (kind === "room") return "lightbulb-group";
  if (kind === "flag") return "flag";
  if (kind === "load") return findIcon(LOAD_ICON_RULES, unit.name) ?? "power-plug";
  return findIcon(LIGHT_ICON_RULES, unit.name) ?? "lightbulb";
}

export function getUnitTone(unit: Unit, kind: UnitKind): Tone {
  if (unit.isOn !== true) return "neutral";
  return isLightKind(kind) ? "lightOn" : "accent";
}
