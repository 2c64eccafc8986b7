import type { ReactNode } from "react";
import { View } from "react-native";
import { ThermostatTile, ThermostatTileSkeleton } from "@/components/climate/ThermostatTile";
import { useOutdoorTemperature } from "@/components/climate/useOutdoorTemperature";
import { FavoriteTile } from "@/components/favorites/FavoriteTile";
import { useOpenFavoritesEditor } from "@/components/favorites/useOpenFavoritesEditor";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { Button } from "@/components/ui/controls/Button";
import { useHasRoomForIcon } from "@/components/ui/hooks/useIsCompactLayout";
import { ListItem } from "@/components/ui/ListItem";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { getFavoriteKey } from "@/lib/domain/profile/favorites";
import type { DashboardListItem } from "./dashboardRows";
import { FavoriteCamera, type PositionListeners } from "./FavoriteCamera";

interface DashboardRowContentProps {
  row: DashboardListItem;
  positionListeners: PositionListeners;
  climateToggle: { label: string; onPress(): void };
}

export function DashboardRowContent({
  row,
  positionListeners,
  climateToggle,
}: DashboardRowContentProps): ReactNode {
  const hasRoomForIcon = useHasRoomForIcon();
  switch (row.kind) {
    case "climateTitle":
      return <ClimateTitle />;
    case "thermostats":
      return (
        <View className="flex-row gap-2.5">
          {row.numbers.map((number, index) =>
            number === null ? (
              <ThermostatTileSkeleton key={`skeleton:${index}`} className="flex-1" />
            ) : (
              <ThermostatTile
                key={number}
                thermostatNumber={number}
                isWide={row.numbers.length === 1 && hasRoomForIcon}
                className="flex-1"
              />
            ),
          )}
        </View>
      );
    case "climateToggle":
      return <Button {...climateToggle} variant="tonal" isCompact />;
    case "climateRefused":
      return (
        <ListItem
          icon="thermometer-alert"
          tone="warning"
          title="Some thermostats may be missing"
          subtitle="The controller refused the request."
        />
      );
    case "favoritesTitle":
      return <FavoritesTitle />;
    case "noFavorites":
      return <FavoritesInvitation />;
    case "favorites":
      return (
        <View className="flex-row gap-2.5">
          {row.favorites.map((favorite) =>
            favorite.objectType === "camera" ? (
              <FavoriteCamera
                key={getFavoriteKey(favorite)}
                cameraId={favorite.cameraId}
                positionListeners={positionListeners}
              />
            ) : (
              <FavoriteTile key={getFavoriteKey(favorite)} {...favorite} />
            ),
          )}
        </View>
      );
  }
}

function ClimateTitle(): ReactNode {
  const outdoorTemperature = useOutdoorTemperature();
  const caption = outdoorTemperature === null ? undefined : `Outside ${outdoorTemperature}`;
  return <SectionTitle icon="thermometer" title="Climate" caption={caption} />;
}

function FavoritesTitle(): ReactNode {
  const hasFavorites = useCurrentProfile().favorites.length > 0;
  const action = { label: "Edit", accessibilityLabel: "Edit favorites", onPress: useOpenFavoritesEditor() };
  return <SectionTitle icon="star" title="Favorites" action={hasFavorites ? action : undefined} />;
}

function FavoritesInvitation(): ReactNode {
  return (
    <ListItem
      icon="star-plus"
      tone="lightOn"
      title="Add your favorites"
      subtitle="Pin the lights, scenes, doors and cameras that you use most."
      hasChevron
      onPress={useOpenFavoritesEditor()}
    />
  );
}
