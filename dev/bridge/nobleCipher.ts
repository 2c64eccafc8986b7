import { ecb } from "@noble/ciphers/aes.js";
import type { CipherFactory } from "@/lib/omnilink/transport";

// A noble cipher instance encrypts only once, so each call creates its own.
export const createNobleCipher: CipherFactory = (key) => ({
  encrypt: (blocks) => ecb(key, { disablePadding: true }).encrypt(blocks),
  decrypt: (blocks) => ecb(key, { disablePadding: true }).decrypt(blocks),
});
