import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import vectors from "@/lib/omnilink/fixtures/vectors.json";
import { createNativeCipher } from "./nativeCipher";

// The library wraps OpenSSL as node:crypto does, but converts the IV to an ArrayBuffer, which throws for null.
jest.mock("react-native-quick-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  const requireIv = (create) => (algorithm, key, iv) => {
    if (!ArrayBuffer.isView(iv)) throw new Error("input could not be converted to ArrayBuffer");
    return create(algorithm, key, iv);
  };
  return {
    createCipheriv: requireIv(crypto.createCipheriv),
    createDecipheriv: requireIv(crypto.createDecipheriv),
  };
});

const plaintexts = vectors.messages.map((vector) => vector.aes_input);
const ciphertexts = vectors.messages.map((vector) => vector.packet.slice(8));

test("one cipher encrypts every message vector", () => {
  const { encrypt } = createNativeCipher(hexToBytes(vectors.session.session_key));

  expect(plaintexts.map((hex) => bytesToHex(encrypt(hexToBytes(hex))))).toEqual(ciphertexts);
});

test("one cipher decrypts every message vector without holding back a block", () => {
  const { decrypt } = createNativeCipher(hexToBytes(vectors.session.session_key));

  expect(ciphertexts.map((hex) => bytesToHex(decrypt(hexToBytes(hex))))).toEqual(plaintexts);
});
