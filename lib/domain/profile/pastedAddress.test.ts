import { parsePastedAddress } from "./pastedAddress";

test.each([
  ["192.168.1.20", "192.168.1.20", null],
  ["  192.168.1.20\n", "192.168.1.20", null],
  ["192. 168. 1. 20", "192.168.1.20", null],
  ["\u202a192.168.1.20\u202c", "192.168.1.20", null],
  ["192.168.1.20:4370", "192.168.1.20", 4370],
  ["maple.example.net : 4370", "maple.example.net", 4370],
  ["maple.example.net:", "maple.example.net", null],
  ["HTTP://Maple.Example.NET:4370/", "maple.example.net", 4370],
  ["https://maple.example.net/status?x=1:2", "maple.example.net", null],
  ["maple.example.net.", "maple.example.net", null],
  ["203-0-113-7.example.net", "203-0-113-7.example.net", null],
  ["7.113.0.203.example.net", "7.113.0.203.example.net", null],
  ["omni", "omni", null],
])("%j is host %s and port %s", (input, host, port) => {
  expect(parsePastedAddress(input)).toEqual({ host, port });
});

test.each([
  ["", "Enter the controller’s address"],
  ["http://", "Enter the controller’s address"],
  ["999.1.1.1", "from 0 to 255"],
  ["192.168.001.020", "leading zeros: 192.168.1.20"],
  ["192.168.1", "four numbers"],
  ["192.168..1", "four numbers"],
  ["192.168.1.2O", "only digits and dots"],
  ["192.l68.1.20", "only digits and dots"],
  ["192,168,1,20", "“,”"],
  ["2001:db8::1", "IPv6"],
  ["[::1]:4369", "IPv6"],
  ["maple street.net", "spaces"],
  ["maple..net", "host name"],
  ["-maple.net", "host name"],
  ["maple.net:0", "1 to 65535"],
  ["maple.net:65536", "1 to 65535"],
  ["maple.net:80:80", "1 to 65535"],
  ["a.".repeat(200), "too long"],
])("%j gets a message with %j", (input, expectedText) => {
  expect(parsePastedAddress(input)).toEqual({ problem: expect.stringContaining(expectedText) });
});

test("a pasted document is too long", () => {
  expect(parsePastedAddress("a ".repeat(1_000_000))).toEqual({ problem: "This address is too long." });
});
