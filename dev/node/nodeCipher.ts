import { createCipheriv, createDecipheriv } from "node:crypto";
import type { CipherFactory } from "@/lib/omnilink/transport";

export const createNodeCipher: CipherFactory = (key) => {
  // ECB without padding keeps no state between whole blocks, so one context serves every call.
  const cipher = createCipheriv("aes-128-ecb", key, null).setAutoPadding(false);
  const decipher = createDecipheriv("aes-128-ecb", key, null).setAutoPadding(false);
  return {
    encrypt: (blocks) => new Uint8Array(cipher.update(blocks)),
    decrypt: (blocks) => new Uint8Array(decipher.update(blocks)),
  };
};
