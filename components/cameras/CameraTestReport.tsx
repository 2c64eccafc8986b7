import { Image } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { InlineNotice } from "@/components/ui/InlineNotice";
import type { CameraErrorCode } from "@/lib/camera/CameraError";
import { describeCameraError } from "@/lib/camera/cameraErrorText";
import type { CameraSource } from "@/lib/camera/CameraSource";
import { createFrameUri } from "@/lib/camera/frameUri";
import type { CameraTestResult } from "@/lib/camera/testCameraFeed";
import { useServices } from "@/lib/stores/hooks";

const MESSAGE_BY_MODE = {
  mjpeg: "It sends live video (MJPEG).",
  snapshot: "It sends still pictures (snapshots).",
};

export function CameraTestReport({
  result,
  source,
}: {
  result: CameraTestResult;
  source: CameraSource;
}): ReactNode {
  const { encodeBase64 } = useServices();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const uri = useMemo(
    () => ("frame" in result ? createFrameUri(result.frame.jpeg, encodeBase64) : undefined),
    [result, encodeBase64],
  );

  if ("error" in result) return <FailureNotice code={result.error.code} source={source} />;
  if (isUndecodable) return <FailureNotice code="formatUnsupported" source={source} />;
  return (
    <View className="gap-2.5">
      <InlineNotice
        isAnnounced
        tone="success"
        title="The camera works"
        message={MESSAGE_BY_MODE[result.mode]}
      />
      <View className="overflow-hidden rounded-tile bg-videoBackground">
        <Image
          accessible
          accessibilityLabel="Test picture"
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          style={{ width: "100%", aspectRatio: 16 / 9 }}
          onError={() => setIsUndecodable(true)}
        />
      </View>
    </View>
  );
}

function FailureNotice({ code, source }: { code: CameraErrorCode; source: CameraSource }): ReactNode {
  const { title, cause } = describeCameraError(code, source);
  return <InlineNotice isAnnounced tone="error" title={title} message={cause} />;
}
