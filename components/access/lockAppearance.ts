import type { GlyphName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/theme/tones";
import type { AccessPoint } from "@/lib/domain/access/accessPoint";

export function getLockAppearance(locked: AccessPoint["locked"]): { icon: GlyphName; tone: Tone } {
  if (locked === null) return { icon: "lock-question", tone: "warning" };
  return locked ? { icon: "lock", tone: "success" } : { icon: "lock-open-variant", tone: "warning" };
}
