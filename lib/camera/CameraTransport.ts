interface CameraRequestInit {
  headers: Record<string, string>;
  signal: AbortSignal;
  redirect: "manual";
  credentials: "omit";
}

export interface CameraResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: { getReader(): { read(): Promise<{ value?: Uint8Array }> } } | null;
}

/** The platform functions that reading a camera needs. */
export interface CameraTransport {
  /** A streaming `fetch` that returns 3xx and 401 responses unchanged. */
  fetchCamera(url: string, init: CameraRequestInit): Promise<CameraResponse>;
  encodeBase64(bytes: Uint8Array): string;
}
