import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { LIVE_LABEL } from "@/lib/camera/frameAge";

/** A pill that stays legible on any picture. `children` precedes the text. */
export function VideoLabel({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-videoOverlay px-2.5 py-1">
      {children}
      <AppText variant="chip" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {text}
      </AppText>
    </View>
  );
}

export function FrameAgeLabel({ text }: { text: string }): ReactNode {
  return (
    <VideoLabel text={text}>
      {text === LIVE_LABEL ? (
        <View className="h-2 w-2 rounded-full bg-online" />
      ) : (
        <Icon name="clock-outline" size={13} color="onFill" />
      )}
    </VideoLabel>
  );
}
