import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import type { GlyphName } from "./Icon";
import { IconBadge } from "./IconBadge";
import type { Tone } from "./theme/tones";
import { TileSurface } from "./TileSurface";

interface MessageTileProps {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The empty or error state of a screen. `children` holds the buttons for the next step. */
export function MessageTile({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<MessageTileProps>): ReactNode {
  return (
    <TileSurface padding="none" className="items-center gap-3 px-5 py-7">
      <IconBadge icon={icon} tone={tone} size="large" />
      <View className="gap-1 self-stretch">
        <AppText role="heading" variant="sectionTitle" className="text-center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="paragraph" color="muted" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {children ? <View className="gap-2.5 self-stretch pt-2">{children}</View> : null}
    </TileSurface>
  );
}
