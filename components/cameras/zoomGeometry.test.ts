import { applyZoom, NO_ZOOM } from "./zoomGeometry";

const VIEW = { width: 400, height: 200 };

test("keeps the focal point in position", () => {
  expect(applyZoom(NO_ZOOM, { scaleChange: 2, focalX: 300, focalY: 50 }, VIEW, 2)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test("stops a pan at the edge of the picture, not of its letterbox", () => {
  const portraitView = { width: 400, height: 800 };
  const zoomed = { scale: 2, x: 0, y: 0 };
  expect(applyZoom(zoomed, { changeX: 999, changeY: 999 }, portraitView, 2)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

test.each([
  [0.1, 1],
  [99, 6],
])("limits the scale change %d to the scale %d", (scaleChange, scale) => {
  expect(applyZoom(NO_ZOOM, { scaleChange }, VIEW, 2).scale).toBe(scale);
});
