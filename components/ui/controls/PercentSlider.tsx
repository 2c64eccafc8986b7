import Slider from "@react-native-community/slider";
import { clamp } from "es-toolkit/math/clamp";
import { startTransition, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "@/components/ui/haptics";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { ColorToken } from "@/components/ui/theme/palettes";
import { Adjustable } from "./Adjustable";

const SCREEN_READER_STEP = 10;

interface PercentSliderProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 100. The thumb is at this value whenever it is not being dragged. Null is unknown, and hides it. */
  value: number | null;
  /** Called on release with a value that differs from `value`. */
  onCommit(value: number): void;
  /** Called with the thumb's value during a drag, and with null on release. */
  onDrag?(value: number | null): void;
  color?: ColorToken;
  isPending?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function PercentSlider({
  value,
  onCommit,
  onDrag,
  color = "accent",
  ...adjustableProps
}: PercentSliderProps): ReactNode {
  const colors = useThemeColors();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const isDraggingRef = useRef(false);
  const knownValue = dragValue ?? value;
  const thumbValue = knownValue ?? 0;
  const thumbColor = thumbValue === 0 ? colors.outline : colors[color];

  function commitValue(newValue: number): void {
    if (newValue === value) return;
    playHaptic("impact");
    onCommit(newValue);
  }

  function startDrag(startValue: number): void {
    isDraggingRef.current = true;
    trackDrag(startValue);
  }

  function trackDrag(newValue: number): void {
    if (!isDraggingRef.current) return;
    setDragValue(newValue);
    onDrag?.(newValue);
  }

  // The native slider moves its thumb only when its `value` prop changes. Rendering `releasedValue`
  // first makes the return to `value` a change, even when the owner ignores the commit.
  function finishDrag(releasedValue: number): void {
    isDraggingRef.current = false;
    setDragValue(releasedValue);
    startTransition(() => setDragValue(null));
    onDrag?.(null);
    commitValue(releasedValue);
  }

  return (
    <Adjustable
      {...adjustableProps}
      value={thumbValue}
      valueText={knownValue === null ? "Level unknown" : `${knownValue}%`}
      minimum={0}
      maximum={100}
      onAdjust={(direction) => commitValue(clamp(thumbValue + direction * SCREEN_READER_STEP, 0, 100))}
    >
      {/* A screen reader's adjustment of the native slider emits no onSlidingComplete. */}
      <View aria-hidden>
        <Slider
          testID="native-slider"
          value={thumbValue}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          disabled={adjustableProps.isDisabled}
          onSlidingStart={startDrag}
          onValueChange={trackDrag}
          onSlidingComplete={finishDrag}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={knownValue === null ? colors.transparent : thumbColor}
          style={{ height: 44 }}
        />
      </View>
    </Adjustable>
  );
}
