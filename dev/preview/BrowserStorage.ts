import type { ListableStorage } from "@/services/Services";

/** Keeps its entries in localStorage under `prefix`, so that they survive a reload of the preview. */
export class BrowserStorage implements ListableStorage {
  constructor(private readonly prefix: string) {}

  async getAllKeys(): Promise<string[]> {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(this.prefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(this.prefix + key, value);
  }

  async removeItem(key: string): Promise<void> {
    localStorage.removeItem(this.prefix + key);
  }
}
