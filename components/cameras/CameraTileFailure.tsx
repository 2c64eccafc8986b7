import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { IconButton } from "@/components/ui/controls/IconButton";
import { Icon } from "@/components/ui/Icon";
import type { CameraFailure } from "./useCameraViewer";

interface CameraTileFailureProps {
  cameraName: string;
  failure: CameraFailure;
  onRetry(): void;
  onEdit(): void;
}

/** The likelier remedy is the button, and the other one is the corner icon. */
export function CameraTileFailure({
  cameraName,
  failure,
  onRetry,
  onEdit,
}: CameraTileFailureProps): ReactNode {
  const { title, cause, isLoginFailure } = failure;
  const retry = { icon: "refresh", text: "Retry", label: `Retry ${cameraName}`, onPress: onRetry } as const;
  const edit = {
    icon: "pencil-outline",
    text: "Edit login",
    label: isLoginFailure ? `Edit login of ${cameraName}` : `Edit ${cameraName}`,
    onPress: onEdit,
  } as const;
  const [primary, secondary] = isLoginFailure ? [edit, retry] : [retry, edit];

  return (
    <View className="grow gap-2.5 p-3">
      <View accessible className="grow items-center gap-0.5 pt-1">
        <Icon name={isLoginFailure ? "account-lock" : "video-off"} size={28} />
        <AppText variant="label" className="text-center">
          {title}
        </AppText>
        <AppText variant="caption" weight="medium" numberOfLines={2} className="text-center">
          {cameraName}
        </AppText>
        <AppText variant="chip" weight="regular" color="muted" className="text-center">
          {cause}
        </AppText>
      </View>
      <Button
        label={primary.text}
        accessibilityLabel={primary.label}
        variant="tonal"
        isCompact
        onPress={primary.onPress}
      />
      <View className="absolute right-0.5 top-0.5">
        <IconButton icon={secondary.icon} label={secondary.label} onPress={secondary.onPress} />
      </View>
    </View>
  );
}
