import type { ReactNode } from "react";
import { useAppNavigation } from "@/components/navigation/routes";
import { UnreadableDataNotice } from "@/components/recovery/UnreadableDataNotice";
import { AppText } from "@/components/ui/AppText";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Tile } from "@/components/ui/Tile";
import { useProfiles } from "@/lib/stores/hooks";

export function ControllerListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  return (
    <ScreenFrame navigationButton="menu" title="Controllers">
      <ScreenScrollView>
        <UnreadableDataNotice />
        {profiles.map(({ id, name, host, port }) => (
          <Tile
            key={id}
            aria-label={`${name}, ${host}:${port}`}
            onPress={() => navigation.navigate("Property", { profileId: id })}
          >
            <AppText weight="semibold">{name}</AppText>
          </Tile>
        ))}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
