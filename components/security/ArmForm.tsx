import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/ui/AppText";
import { ToggleSwitch } from "@/components/ui/controls/ToggleSwitch";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { AREA_MODE_LABELS } from "@/lib/domain/security/securityLabels";
import { isSecurityZone, isZoneBlockingArming } from "@/lib/domain/security/zoneSummary";
import { joinZoneNames } from "@/lib/domain/security/zoneText";
import { useSession, useSessionState, useIsConnected } from "@/lib/stores/sessionHooks";
import { CodeForm } from "./CodeForm";
import { ModePicker, type SelectableMode } from "./ModePicker";
import { requestAreaMode } from "./requestAreaMode";
import { selectAreaZones, selectCurrentAreaZones } from "./securitySelectors";
import type { CodeAttempt } from "./useCodeAttempt";
import { useZoneCheck, type ZoneCheck } from "./useZoneCheck";

interface ArmFormProps {
  areaNumber: number;
  initialMode: SelectableMode | null;
  attempt: CodeAttempt;
}

export function ArmForm({ areaNumber, initialMode, attempt }: ArmFormProps): ReactNode {
  const session = useSession();
  const zoneCheck = useZoneCheck();
  const isConnected = useIsConnected();
  const blockingZones = useSessionState(
    useShallow((state) => selectCurrentAreaZones(state, areaNumber).filter(isZoneBlockingArming)),
  );
  const [mode, setMode] = useState(initialMode);
  const [approvedZoneNumbers, setApprovedZoneNumbers] = useState<number[]>([]);

  // A zone that opens after the approval turns the switch off, so that no zone is bypassed unseen.
  const blockingZoneNumbers = blockingZones.map((zone) => zone.number);
  const isBypassOn =
    blockingZones.length > 0 && blockingZoneNumbers.every((number) => approvedZoneNumbers.includes(number));
  const bypassZoneNumbers = isBypassOn ? blockingZoneNumbers : [];
  const verb = isBypassOn ? "Bypass and arm" : "Arm";

  return (
    <>
      <ModePicker family="omni" mode={mode} isDisabled={attempt.isBusy} onChange={setMode} />
      {blockingZones.length > 0 && (
        <InlineNotice
          isAnnounced
          tone="warning"
          title={joinZoneNames(blockingZones)}
          message={blockingZones.length === 1 ? "is not ready" : "are not ready"}
          trailing={
            <View className="items-center">
              <ToggleSwitch
                label="Bypass"
                isOn={isBypassOn}
                isDisabled={attempt.isBusy}
                onChange={(isOn) => setApprovedZoneNumbers(isOn ? blockingZoneNumbers : [])}
              />
              <AppText aria-hidden variant="chip" color="warning" className="-mt-1">
                Bypass
              </AppText>
            </View>
          }
        />
      )}
      {isConnected && (
        <ZoneCheckNotice areaNumber={areaNumber} zoneCheck={zoneCheck} isBlocked={blockingZones.length > 0} />
      )}
      <CodeForm
        attempt={attempt}
        button={{
          label: mode === null ? verb : `${verb} ${AREA_MODE_LABELS[mode]}`,
          isDisabled: mode === null || zoneCheck === "checking",
        }}
        onSubmit={async (userCode) =>
          mode && requestAreaMode(session, { areaNumber, mode, userCode, bypassZoneNumbers })
        }
      />
    </>
  );
}

interface ZoneCheckNoticeProps {
  areaNumber: number;
  zoneCheck: ZoneCheck;
  isBlocked: boolean;
}

function ZoneCheckNotice({ areaNumber, zoneCheck, isBlocked }: ZoneCheckNoticeProps): ReactNode {
  const bypassedZones = useSessionState(
    useShallow((state) =>
      selectAreaZones(state, areaNumber).filter((zone) => isSecurityZone(zone) && zone.status === "bypassed"),
    ),
  );
  if (zoneCheck === "checking") {
    return isBlocked ? null : <InlineNotice icon="shield-search" title="Checking zones…" />;
  }
  if (zoneCheck === "failed") {
    return (
      <InlineNotice
        isAnnounced
        tone="warning"
        title="Zones could not be checked"
        message="A door or window may be open."
      />
    );
  }
  if (bypassedZones.length > 0) {
    return (
      <InlineNotice
        tone="accent"
        icon="shield-remove-outline"
        title={joinZoneNames(bypassedZones)}
        message={bypassedZones.length === 1 ? "is bypassed" : "are bypassed"}
      />
    );
  }
  return isBlocked ? null : <InlineNotice tone="success" title="Ready to arm" />;
}
