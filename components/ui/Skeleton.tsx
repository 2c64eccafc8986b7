import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { useThemeColors } from "./theme/PaletteContext";
import { TileSurface } from "./TileSurface";

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing placeholder shape on a surface. */
export function Skeleton({ width = "100%", height = 12, radius = height / 2 }: SkeletonProps): ReactNode {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.divider },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

interface SkeletonTileProps {
  /** Read by screen readers, such as "Loading lights". */
  label: string;
  rowCount?: number;
  className?: string;
}

/** A tile of placeholder rows with the dimensions of a ListItem. */
export function SkeletonTile({ label, rowCount = 1, className }: SkeletonTileProps): ReactNode {
  return (
    <TileSurface accessible role="progressbar" aria-label={label} padding="none" className={className}>
      <SkeletonRows rowCount={rowCount} />
    </TileSurface>
  );
}

/** The rows of a SkeletonTile, for a surface such as a sheet. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <View className="px-4 py-0.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[60px] flex-row items-center gap-3">
          <Skeleton width={36} height={36} />
          <View className="flex-1 gap-2">
            <Skeleton width="70%" />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}
