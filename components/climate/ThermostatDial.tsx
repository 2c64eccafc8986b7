import { clamp } from "es-toolkit/math/clamp";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { ActiveSetpoints } from "@/lib/domain/climate/thermostatRules";

const MIN_CELSIUS = 4;
const MAX_CELSIUS = 35;
const SWEEP_RADIANS = (220 * Math.PI) / 180;

// In the units of the view box.
const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 140;
const CENTER = 100;
const RADIUS = 88;

export const DIAL_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

function convertToAngle(celsius: number): number {
  const fraction = (clamp(celsius, MIN_CELSIUS, MAX_CELSIUS) - MIN_CELSIUS) / (MAX_CELSIUS - MIN_CELSIUS);
  return (fraction - 0.5) * SWEEP_RADIANS;
}

function getPoint(celsius: number): { x: number; y: number } {
  const angle = convertToAngle(celsius);
  return { x: CENTER + RADIUS * Math.sin(angle), y: CENTER - RADIUS * Math.cos(angle) };
}

function buildArcPath(startCelsius: number, endCelsius: number): string {
  const start = getPoint(startCelsius);
  const end = getPoint(endCelsius);
  const largeArcFlag = convertToAngle(endCelsius) - convertToAngle(startCelsius) > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

interface ThermostatDialProps {
  width: number;
  setpoints: ActiveSetpoints;
}

/** Draws the setpoints on an arc around `children`. It is not a control. */
export function ThermostatDial({
  width,
  setpoints: { heat, cool },
  children,
}: PropsWithChildren<ThermostatDialProps>): ReactNode {
  const colors = useThemeColors();
  const height = width / DIAL_ASPECT_RATIO;
  const renderMarker = (celsius: number, color: string): ReactNode => {
    const { x, y } = getPoint(celsius);
    return <Circle cx={x} cy={y} r={9} strokeWidth={3.5} stroke={color} fill={colors.surface} />;
  };
  return (
    <View className="items-center justify-end self-center" style={{ width, height }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={width} height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
          <G fill="none" strokeWidth={12} strokeLinecap="round">
            <Path d={buildArcPath(MIN_CELSIUS, MAX_CELSIUS)} stroke={colors.divider} />
            {heat !== null && <Path d={buildArcPath(MIN_CELSIUS, heat)} stroke={colors.heating} />}
            {cool !== null && <Path d={buildArcPath(cool, MAX_CELSIUS)} stroke={colors.cooling} />}
          </G>
          {heat !== null && renderMarker(heat, colors.heating)}
          {cool !== null && renderMarker(cool, colors.cooling)}
        </Svg>
      </View>
      {children}
    </View>
  );
}
