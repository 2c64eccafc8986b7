import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAppNavigation } from "@/components/navigation/routes";
import { UnreadableDataNotice } from "@/components/recovery/UnreadableDataNotice";
import { SwitchItem } from "@/components/settings/SwitchItem";
import { TemperatureUnitItem } from "@/components/settings/TemperatureUnitItem";
import { useSettingsActions } from "@/components/settings/useSettingsActions";
import { AppText } from "@/components/ui/AppText";
import { ListItem } from "@/components/ui/ListItem";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useAppStores, useServices } from "@/lib/stores/hooks";

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { crashReporter, appVersion } = useServices();
  const { settings, areSettingsKnown } = useStore(useAppStores().settings);
  const { changeSettings, changeAppLock } = useSettingsActions();

  return (
    <ScreenFrame navigationButton="back" title="Settings">
      <ScreenScrollView>
        {!areSettingsKnown && <UnreadableDataNotice />}

        <SectionTitle title="Display" />
        <View>
          <TemperatureUnitItem
            value={settings.tempUnit}
            isDisabled={!areSettingsKnown}
            onChange={(tempUnit) => changeSettings({ tempUnit })}
          />
          <SwitchItem
            icon="cellphone-screenshot"
            title="Keep screen awake"
            subtitle="While watching a camera"
            position="last"
            isOn={settings.keepAwake}
            isDisabled={!areSettingsKnown}
            onChange={(keepAwake) => changeSettings({ keepAwake })}
          />
        </View>

        <SectionTitle title="Privacy" />
        <View>
          <SwitchItem
            icon="fingerprint"
            title="App lock"
            subtitle="Face, fingerprint or device PIN"
            position={crashReporter.isConfigured ? "first" : "only"}
            isOn={settings.appLock}
            isDisabled={!areSettingsKnown}
            onChange={changeAppLock}
          />
          {crashReporter.isConfigured && (
            <SwitchItem
              icon="bug-outline"
              title="Crash reports"
              subtitle="No addresses, keys or codes"
              position="last"
              isOn={settings.crashReports}
              isDisabled={!areSettingsKnown}
              onChange={(crashReports) => changeSettings({ crashReports })}
            />
          )}
        </View>

        <SectionTitle title="About" />
        <View>
          <ListItem
            icon="help-circle-outline"
            title="Setup help"
            subtitle="Keys and port forwarding"
            position="first"
            hasChevron
            onPress={() => navigation.navigate("SetupHelp")}
          />
          <ListItem
            icon="information-outline"
            title="Version"
            position="last"
            trailing={
              <AppText variant="caption" color="muted" selectable>
                {appVersion}
              </AppText>
            }
          />
        </View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
