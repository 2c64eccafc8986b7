import type { ReactNode } from "react";
import { getConnectionErrorText } from "@/components/property/connectionErrorText";
import { InlineNotice } from "@/components/ui/InlineNotice";
import type { ConnectionTestResult } from "@/lib/controller/testConnection";
import { getFirmwareSupport } from "@/lib/domain/system/firmware";

export function ConnectionTestNotice({ result }: { result: ConnectionTestResult }): ReactNode {
  if (result.errorCode !== null) {
    const { title, hint } = getConnectionErrorText(result.errorCode);
    return <InlineNotice isAnnounced tone="error" title={title} message={hint ?? undefined} />;
  }

  const { modelName, firmware } = result.systemInformation;
  const sentences = [
    `${modelName}, firmware ${firmware.version}.`,
    getFirmwareSupport(firmware) === "upgradeRecommended" && "Firmware 3.4 or later is recommended.",
    !result.isMainAddress && "Test again away from this Wi-Fi to confirm the other address.",
  ];
  return (
    <InlineNotice
      isAnnounced
      tone="success"
      title={result.isMainAddress ? "Connection works" : "Connection works on home Wi-Fi"}
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}
