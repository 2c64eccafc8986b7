import type { ReactNode } from "react";
import { View } from "react-native";
import { ConnectionDiagram } from "@/components/help/ConnectionDiagram";
import { HelpStep } from "@/components/help/HelpStep";
import { KeypadDisplay } from "@/components/help/KeypadDisplay";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { ListItem } from "@/components/ui/ListItem";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { TileSurface } from "@/components/ui/TileSurface";

export function SetupHelpScreen(): ReactNode {
  return (
    <ScreenFrame navigationButton="back" title="Setup help">
      <ScreenScrollView>
        <SectionTitle icon="dialpad" title="Find the address and key" />
        <TileSurface className="gap-4">
          <HelpStep
            number={1}
            title="Open Setup on the keypad"
            text="Press the key that the main menu lists for Setup (8 or 9), then enter your master code."
          />
          <HelpStep
            number={2}
            title="Note the address and port"
            text="Press 6 for Misc, then the down arrow until you reach them, near the end of the list."
          >
            <KeypadDisplay heading="IP ADDRESS" value="192.168.0.101" />
            <KeypadDisplay heading="PORT NUMBER" value="4369" />
          </HelpStep>
          <HelpStep
            number={3}
            title="Note both parts of the key"
            text="They come next. Enter them in Porchlight one after the other, 32 characters in all."
          >
            <KeypadDisplay heading="ENCRYPTION KEY PT 1" value="XX-XX-XX-XX-XX-XX-XX-XX" />
          </HelpStep>
          <InlineNotice
            tone="warning"
            message="Use only the arrows while you read these. Typing digits and # changes the setting."
          />
        </TileSurface>

        <SectionTitle icon="earth" title="Connect from away" />
        <TileSurface className="gap-4">
          <ConnectionDiagram />
          <HelpStep
            number={1}
            title="Forward the port"
            text="In your router’s settings, find Port forwarding. Send TCP port 4369, or the port on your keypad, to the controller’s IP address."
          />
          <HelpStep
            number={2}
            title="Use your public address"
            text="Enter the router’s public IP address in Porchlight’s Address field. If that address changes, set up dynamic DNS on the router and enter that name."
          />
          <HelpStep
            number={3}
            title="Test with Wi-Fi off"
            text="Tap Test connection on mobile data. If it only works on Wi-Fi, ask your internet provider whether you have a public IP address."
          />
          <InlineNotice
            icon="cctv"
            message="Each camera needs its own forwarded port. Most send video unencrypted, so a VPN to your router is safer."
          />
        </TileSurface>

        <SectionTitle icon="lightbulb-on-outline" title="Good to know" />
        <View>
          <ListItem
            icon="bell-off-outline"
            tone="warning"
            title="No alerts while closed"
            subtitle="Porchlight connects only while it is on screen, so it can’t tell you about an alarm. Keep your monitoring service or phone dialer."
            position="first"
          />
          <ListItem
            icon="chip"
            title="Firmware 3.2 or later"
            subtitle="3.4 or later is recommended. Your installer can update it."
            position="last"
          />
        </View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
