import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { InlineNotice } from "./InlineNotice";

beforeEach(() => jest.clearAllMocks());

test("announces a result once", () => {
  const { rerender } = render(<InlineNotice isAnnounced title="Not saved" message="Try again." />);
  rerender(<InlineNotice isAnnounced title="Not saved" message="Try again." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["Not saved. Try again."],
  ]);
});

test("does not announce a hint", () => {
  render(<InlineNotice message="Dashes are fine." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
