import type { ReactNode } from "react";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { Sheet } from "@/components/ui/sheet/Sheet";
import type { Zone } from "@/lib/domain/security/zone";
import { useEntity, useSession, useSessionState } from "@/lib/stores/sessionHooks";
import { CodeForm } from "./CodeForm";
import { describeBypassFailure } from "./securityFailureText";
import { useCodeAttempt, type AttemptResult } from "./useCodeAttempt";

/** What the user asked for. It stays fixed while the sheet is open, whatever the zone does. */
export interface ZoneRequest {
  zoneNumber: number;
  shouldBypass: boolean;
}

interface ZoneSheetProps<Request> {
  request: Request;
  onClose(): void;
}

/** Bypasses or restores one zone. It is open while `request` is not null. */
export function ZoneSheet({ request, onClose }: ZoneSheetProps<ZoneRequest | null>): ReactNode {
  return request && <OpenZoneSheet request={request} onClose={onClose} />;
}

function OpenZoneSheet({ request, onClose }: ZoneSheetProps<ZoneRequest>): ReactNode {
  const { zoneNumber, shouldBypass } = request;
  const session = useSession();
  const profile = useCurrentProfile();
  const zone = useEntity("zone", zoneNumber);
  const attempt = useCodeAttempt(onClose);
  if (zone === undefined) return null;

  const verb = shouldBypass ? "Bypass" : "Restore";
  const submitCode = async (userCode: string): Promise<AttemptResult> => {
    const outcome = await session.setZoneBypass({ zoneNumber, isBypassed: shouldBypass, userCode });
    if (outcome === "superseded") return null;
    if (outcome !== "confirmed") return { failure: describeBypassFailure(outcome, zone, shouldBypass) };
    return { successMessage: `${zone.name} is ${shouldBypass ? "bypassed" : "restored"}` };
  };

  return (
    <Sheet
      isOpen
      title={`${verb} ${zone.name}`}
      subtitle={`${profile.name} · Zone ${zoneNumber}`}
      onClose={onClose}
    >
      {shouldBypass ? (
        <InlineNotice icon="shield-remove-outline" message="A bypassed zone does not set off the alarm." />
      ) : (
        <RestoreNotice zone={zone} />
      )}
      <CodeForm attempt={attempt} button={{ label: `${verb} zone` }} onSubmit={submitCode} />
    </Sheet>
  );
}

function RestoreNotice({ zone }: { zone: Zone }): ReactNode {
  const isAreaDisarmed = useSessionState(
    (state) => state.collections.area.byNumber[zone.areaNumber]?.mode === "off",
  );
  // The other categories are monitored in every mode.
  const isBurglaryZone = ["entry", "perimeter", "interior"].includes(zone.category);
  if (zone.condition === "secure" || (isAreaDisarmed && isBurglaryZone)) {
    return (
      <InlineNotice icon="shield-check-outline" message="A restored zone can set off the alarm again." />
    );
  }
  return (
    <InlineNotice
      tone="warning"
      title={`${zone.name} is not ready`}
      message="Restoring it may set off the alarm."
    />
  );
}
