import type { ControllerAddress } from "@/lib/domain/profile/profile";

/** Methods are called asynchronously, and never after `onClose` or `TcpSocket.close`. */
export interface SocketListener {
  onConnect(): void;
  onData(chunk: Uint8Array): void;
  /** The connection failed or ended. `errorText` is the platform's message, which can contain the host. */
  onClose(errorText: string | null): void;
}

export interface TcpSocket {
  /** Valid after `onConnect` and before `onClose` or `close`. A failure is reported through `onClose`. */
  write(bytes: Uint8Array): void;
  /** Sends the bytes already written and releases the socket. Valid in every state, also while connecting. */
  close(): void;
}

/** Starts a TCP connection with Nagle's algorithm disabled. */
export type SocketFactory = (address: ControllerAddress, listener: SocketListener) => TcpSocket;

/** AES-128-ECB without padding. `blocks` is a multiple of 16 bytes; the result is a new array of that size. */
export interface BlockCipher {
  encrypt(blocks: Uint8Array): Uint8Array;
  decrypt(blocks: Uint8Array): Uint8Array;
}

export type CipherFactory = (key: Uint8Array) => BlockCipher;

export interface Transport {
  connectSocket: SocketFactory;
  createCipher: CipherFactory;
}
