import { useState, type ReactNode } from "react";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { Button } from "@/components/ui/controls/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import type { Area } from "@/lib/domain/security/area";
import { getAreaLabel, getAreaPhase, getPastAreaLabel } from "@/lib/domain/security/areaSummary";
import { AREA_MODE_LABELS } from "@/lib/domain/security/securityLabels";
import { useEntity, useIsCurrent, useSession, useSessionState } from "@/lib/stores/sessionHooks";
import { canChangeArmedMode, type AreaIntent, type AreaRequest } from "./areaActions";
import { DelayCountdown, DelayProgress } from "./AreaDetail";
import { ArmForm } from "./ArmForm";
import { CodeForm } from "./CodeForm";
import { ModePicker, type SelectableMode } from "./ModePicker";
import { requestAreaMode } from "./requestAreaMode";
import { selectFamily } from "./securitySelectors";
import { useCodeAttempt, type CodeAttempt } from "./useCodeAttempt";

const TITLE_PREFIX_BY_INTENT: Record<AreaIntent, string> = {
  arm: "Arm",
  changeMode: "Change mode of",
  disarm: "Disarm",
};

interface AreaSheetProps<Request> {
  request: Request;
  /** Null closes the sheet. */
  onRequestChange(request: AreaRequest | null): void;
}

/** Arms, disarms or changes the mode of one area. It is open while `request` is not null. */
export function AreaSheet({ request, onRequestChange }: AreaSheetProps<AreaRequest | null>): ReactNode {
  return request && <OpenAreaSheet request={request} onRequestChange={onRequestChange} />;
}

function OpenAreaSheet({ request, onRequestChange }: AreaSheetProps<AreaRequest>): ReactNode {
  const { areaNumber, intent } = request;
  const profile = useCurrentProfile();
  const area = useEntity("area", areaNumber);
  const isCurrent = useIsCurrent("area");
  const family = useSessionState(selectFamily);
  const closeSheet = (): void => onRequestChange(null);
  const attempt = useCodeAttempt(closeSheet);
  if (area === undefined) return null;

  return (
    <Sheet
      isOpen
      title={`${TITLE_PREFIX_BY_INTENT[intent]} ${area.name}`}
      subtitle={`${profile.name} · ${isCurrent ? getAreaLabel(area) : getPastAreaLabel(area)}`}
      onClose={closeSheet}
    >
      {family === "lumina" && <HouseModeForm areaNumber={areaNumber} attempt={attempt} />}
      {family === "omni" && intent !== "disarm" && (
        <ArmForm areaNumber={areaNumber} initialMode={intent === "arm" ? "away" : null} attempt={attempt} />
      )}
      {intent === "disarm" && (
        <DisarmForm
          area={area}
          attempt={attempt}
          onChangeMode={() => onRequestChange({ areaNumber, intent: "changeMode" })}
        />
      )}
    </Sheet>
  );
}

interface DisarmFormProps {
  area: Area;
  attempt: CodeAttempt;
  onChangeMode(): void;
}

function DisarmForm({ area, attempt, onChangeMode }: DisarmFormProps): ReactNode {
  const session = useSession();
  const isCurrent = useIsCurrent("area");
  return (
    <>
      {isCurrent && getAreaPhase(area) === "entryDelay" && (
        <>
          <DelayCountdown area={area} phase="entryDelay" />
          <DelayProgress area={area} phase="entryDelay" />
        </>
      )}
      <CodeForm
        attempt={attempt}
        prompt={attempt.isBusy ? "Disarming…" : "Enter your 4-digit code to disarm"}
        onSubmit={(userCode) =>
          requestAreaMode(session, { areaNumber: area.number, mode: "off", userCode, bypassZoneNumbers: [] })
        }
      />
      {canChangeArmedMode(area) && (
        <Button
          label="Change mode instead"
          variant="text"
          isCompact
          isDisabled={attempt.isBusy}
          onPress={onChangeMode}
        />
      )}
    </>
  );
}

function HouseModeForm({ areaNumber, attempt }: { areaNumber: number; attempt: CodeAttempt }): ReactNode {
  const session = useSession();
  const [mode, setMode] = useState<SelectableMode | null>(null);
  return (
    <>
      <ModePicker family="lumina" mode={mode} isDisabled={attempt.isBusy} onChange={setMode} />
      <CodeForm
        attempt={attempt}
        button={{
          label: mode === null ? "Choose a mode" : `Set ${AREA_MODE_LABELS[mode]} mode`,
          isDisabled: mode === null,
        }}
        onSubmit={async (userCode) =>
          mode && requestAreaMode(session, { areaNumber, mode, userCode, bypassZoneNumbers: [] })
        }
      />
    </>
  );
}
