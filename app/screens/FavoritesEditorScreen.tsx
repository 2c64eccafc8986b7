import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { FavoritePicker } from "@/components/favorites/FavoritePicker";
import { PinnedFavorites } from "@/components/favorites/PinnedFavorites";
import type { RootScreenProps } from "@/components/navigation/routes";
import { ConnectionSubtitle } from "@/components/property/ConnectionSubtitle";
import { PropertyProvider, useCurrentProfile } from "@/components/property/PropertyProvider";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenToolbar } from "@/components/ui/screen/ScreenToolbar";

type EditorPage = "pinned" | "add";

export function FavoritesEditorScreen({ route }: RootScreenProps<"FavoritesEditor">): ReactNode {
  return (
    <PropertyProvider
      profileId={route.params.profileId}
      fallback={<ScreenFrame navigationButton="back" title="Favorites" />}
    >
      <FavoritesEditor />
    </PropertyProvider>
  );
}

function FavoritesEditor(): ReactNode {
  const { name, favorites } = useCurrentProfile();
  const [page, setPage] = useState<EditorPage>(favorites.length === 0 ? "add" : "pinned");
  return (
    <ScreenFrame
      navigationButton="back"
      title="Favorites"
      subtitle={<ConnectionSubtitle propertyName={name} />}
    >
      <ScreenToolbar>
        <View className="rounded-tile bg-surface p-1">
          <SegmentedControl<EditorPage>
            label="Show"
            options={[
              { value: "pinned", label: `On Home (${favorites.length})` },
              { value: "add", label: "Add favorites" },
            ]}
            value={page}
            onChange={setPage}
          />
        </View>
      </ScreenToolbar>
      {page === "pinned" ? <PinnedFavorites onAdd={() => setPage("add")} /> : <FavoritePicker />}
    </ScreenFrame>
  );
}
