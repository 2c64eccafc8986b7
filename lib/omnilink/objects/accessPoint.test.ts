import { decodeAccessPointStatus } from "./accessPoint";

test("an undefined lock state is neither locked nor unlocked", () => {
  expect(decodeAccessPointStatus(Uint8Array.of(0, 1, 2, 0, 0)).locked).toBeNull();
});
