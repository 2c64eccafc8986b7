import { createCipheriv, createDecipheriv } from "react-native-quick-crypto";
import type { CipherFactory } from "@/lib/omnilink/transport";

// Unlike node:crypto, react-native-quick-crypto throws for a null IV.
const EMPTY_IV = new Uint8Array(0);

export const createNativeCipher: CipherFactory = (key) => {
  const cipher = createCipheriv("aes-128-ecb", key, EMPTY_IV).setAutoPadding(false);
  const decipher = createDecipheriv("aes-128-ecb", key, EMPTY_IV).setAutoPadding(false);
  return {
    encrypt: (blocks) => new Uint8Array(cipher.update(blocks)),
    decrypt: (blocks) => new Uint8Array(decipher.update(blocks)),
  };
};
