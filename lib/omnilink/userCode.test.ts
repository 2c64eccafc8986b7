import {
  createFrame,
  createLoggedInLink,
  exchangeRequest,
  getVectorFrame,
  NEVER_ABORTED,
} from "@/tests/support/scriptedController";
import { MessageType } from "./message";

const validateCode = (link) => link.validateUserCode(1, "1234", NEVER_ABORTED);

test("reproduces the code validation vectors", async () => {
  const { requestFrame, result } = await exchangeRequest(validateCode, getVectorFrame("code_validation"));

  expect(requestFrame).toEqual(getVectorFrame("request_code_validation"));
  expect(result).toBe(5);
});

test.each([
  [0, 0, null],
  [5, 0, null],
  [0, 3, null],
  [251, 3, 251],
])("code number %i with authority %i is %p", async (codeNumber, authority, expectedResult) => {
  const { result } = await exchangeRequest(
    validateCode,
    createFrame(MessageType.codeValidation, codeNumber, authority),
  );

  expect(result).toBe(expectedResult);
});

test.each([
  [0, "7391"],
  [9, "7391"],
  [1, "739"],
  [1, "73915"],
  [1, "739a"],
])("rejects area %i with code %s without revealing the digits", async (areaNumber, userCode) => {
  const { link } = await createLoggedInLink();

  await expect(link.validateUserCode(areaNumber, userCode, NEVER_ABORTED)).rejects.toMatchObject({
    name: "RangeError",
    message: expect.not.stringContaining("739"),
  });
});
