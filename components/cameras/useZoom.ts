import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "@/components/ui/theme/metrics";
import { applyZoom, NO_ZOOM, type Size } from "./zoomGeometry";

const TOGGLE_SCALE = 2.5;

export interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  /** For the view that receives `gesture`. A new size, as after a rotation, resets the zoom. */
  handleLayout(event: LayoutChangeEvent): void;
  setPictureSize(size: Size): void;
}

/** Pinch, pan and double tap for a picture that is fitted inside its view. */
export function useZoom(): Zoom {
  const transform = useSharedValue(NO_ZOOM);
  const viewSize = useSharedValue<Size>({ width: 0, height: 0 });
  const aspectRatio = useSharedValue(16 / 9);

  function toggleZoomAt(focalX: number, focalY: number): void {
    "worklet";
    const change = { scaleChange: TOGGLE_SCALE, focalX, focalY };
    const target =
      transform.get().scale > 1 ? NO_ZOOM : applyZoom(NO_ZOOM, change, viewSize.get(), aspectRatio.get());
    transform.set(withTiming(target, { duration: TRANSITION_DURATION_MS }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      applyZoom(transform.get(), { scaleChange, focalX, focalY }, viewSize.get(), aspectRatio.get()),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyZoom(transform.get(), { changeX, changeY }, viewSize.get(), aspectRatio.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }, isRecognized) => {
      if (isRecognized) toggleZoomAt(x, y);
    });

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style,
    handleLayout: ({ nativeEvent: { layout } }) => {
      viewSize.set({ width: layout.width, height: layout.height });
      transform.set(NO_ZOOM);
    },
    setPictureSize: ({ width, height }) => aspectRatio.set(width / height),
  };
}
