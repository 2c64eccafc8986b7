import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import type { DrawerNavigationProp } from "@react-navigation/drawer";
import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { SavedSnapshot } from "@/lib/camera/SnapshotStorage";

export type PropertyTabParamList = {
  Home: undefined;
  Lights: undefined;
  Climate: undefined;
  Security: undefined;
  Cameras: undefined;
  Audio: undefined;
  Events: undefined;
};

export type DrawerParamList = {
  ControllerList: undefined;
  Property: { profileId: string; screen?: keyof PropertyTabParamList };
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  ControllerForm: { profileId?: string };
  ControllerDetails: { profileId: string };
  FavoritesEditor: { profileId: string };
  CameraForm: { controllerId: string; cameraId?: string };
  CameraView: { cameraId: string };
  Snapshots: { controllerId: string };
  SnapshotView: SavedSnapshot;
  Settings: undefined;
  SetupHelp: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

type AppNavigation = CompositeNavigationProp<
  BottomTabNavigationProp<PropertyTabParamList>,
  CompositeNavigationProp<
    DrawerNavigationProp<DrawerParamList>,
    NativeStackNavigationProp<RootStackParamList>
  >
>;

/**
 * `navigate` reaches the routes of the caller's navigator and its ancestors (tabs, drawer, root stack).
 * A root stack screen reaches a drawer route with `popTo("Main", { screen, params })`.
 */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
