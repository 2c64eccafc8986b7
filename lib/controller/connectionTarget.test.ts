import { buildProfile } from "@/lib/stores/profileStore";
import { getConnectionTarget } from "./connectionTarget";

const HOME_ADDRESS = { host: "127.0.0.2", port: 4369 };

function createProfile(id: string, keyHex: string | null) {
  return buildProfile(id, { name: id, host: "127.0.0.1", port: 4369, keyHex, homeAddress: HOME_ADDRESS });
}

test("includes the home address of a profile with its own key", () => {
  const profiles = [createProfile("first", "a".repeat(32)), createProfile("second", "b".repeat(32))];

  expect(getConnectionTarget(profiles[0], profiles)?.homeAddress).toEqual(HOME_ADDRESS);
});

test("omits the home address of a profile whose key another profile shares", () => {
  const profiles = [createProfile("first", "a".repeat(32)), createProfile("second", "a".repeat(32))];

  expect(getConnectionTarget(profiles[0], profiles)?.homeAddress).toBeNull();
});

test("a profile without a key has no target", () => {
  const profile = createProfile("first", null);

  expect(getConnectionTarget(profile, [profile])).toBeNull();
});
