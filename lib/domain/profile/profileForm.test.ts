import { buildProfile } from "@/lib/stores/profileStore";
import { createProfileFormSchema, getProfileChanges, getProfileFormValues } from "./profileForm";

const KEY_HEX = "00112233445566778899aabbccddeeff";
const DETAILS = { name: "Cabin", host: "cabin.example.net", port: 4369, keyHex: KEY_HEX, homeAddress: null };
const PROFILE = { ...buildProfile("cabin", DETAILS), lastState: "ok", firmwareVersion: "4.0" } as const;

function parseForm(values) {
  return createProfileFormSchema(["Maple Street"]).safeParse({ ...getProfileFormValues(PROFILE), ...values });
}

test("a profile's form values parse to the same details", () => {
  expect(parseForm({}).data).toEqual(DETAILS);
});

test.each([
  [{ name: "  Lake   Cabin " }, { name: "Lake Cabin" }],
  [{ keyHex: "00-11-22-33-44-55-66-77\n88-99-AA-BB-CC-DD-EE-FF" }, { keyHex: KEY_HEX }],
  [{ keyHex: " 00:11:22:33:44:55:66:77 – 8899 aabb CCDD eeff\r\n" }, { keyHex: KEY_HEX }],
  [{ keyHex: "Key 1: 00-11-22-33-44-55-66-77\nKey 2: 88-99-AA-BB-CC-DD-EE-FF" }, { keyHex: KEY_HEX }],
  [{ keyHex: "Encryption Key: 0011.2233.4455.6677, 8899AABB/CCDDEEFF" }, { keyHex: KEY_HEX }],
  [{ port: "" }, { port: 4369 }],
  [{ port: " 65535 " }, { port: 65535 }],
  [{ host: "cabin.example.net:5000" }, { host: "cabin.example.net", port: 5000 }],
  [{ homeHost: "192.168.1.20", homePort: "4370" }, { homeAddress: { host: "192.168.1.20", port: 4370 } }],
  [{ homeHost: "  " }, { homeAddress: null }],
])("%j gives %j", (values, expected) => {
  expect(parseForm(values).data).toMatchObject(expected);
});

test.each([
  ["name", " \u200b ", "Enter a name."],
  ["name", " maple  STREET", "Another controller has this name."],
  ["name", "MapleStreet", "Another controller has this name."],
  ["name", "n".repeat(61), "Use at most 60 characters."],
  ["port", "0", "Use 1 to 65535."],
  ["port", "65536", "Use 1 to 65535."],
  ["port", "1e3", "Use 1 to 65535."],
  ["keyHex", "", "Enter the encryption key."],
  ["keyHex", KEY_HEX.slice(16), "The key needs 32 characters. This one has 16."],
  ["keyHex", `${KEY_HEX}00`, "The key needs 32 characters. This one has 34."],
  ["keyHex", KEY_HEX.replace("0", "O"), "A key has no letter O. Use the digit 0."],
  ["keyHex", KEY_HEX.replace("0", "g"), "A key has no “G”, only 0 to 9 and A to F."],
  ["homeHost", "192.168.1", "An IP address has four numbers, such as 192.168.1.20."],
])("%s %j is rejected", (fieldName, value, message) => {
  expect(parseForm({ [fieldName]: value }).error?.issues).toMatchObject([{ path: [fieldName], message }]);
});

test.each([{ host: "other.example.net" }, { port: 4370 }, { keyHex: "ff".repeat(16) }])(
  "a change of %j resets the connection history",
  (changes) => {
    expect(getProfileChanges(PROFILE, { ...DETAILS, ...changes })).toMatchObject({
      lastState: "never",
      lastConnectedAt: null,
      firmwareVersion: null,
    });
  },
);

test("a new name keeps the connection history", () => {
  expect(getProfileChanges(PROFILE, { ...DETAILS, name: "Lodge" })).toEqual({ ...DETAILS, name: "Lodge" });
});
