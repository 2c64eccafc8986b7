import type { Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit/string";
import type { PropertyTabParamList } from "@/components/navigation/routes";

/** The property's row in the controller list, or in the drawer while that is open. */
export function getPropertyRow(page: Page, name = "Maple Street") {
  return page.getByRole("button", { name: new RegExp(`^${escapeRegExp(name)},`) }).last();
}

/** Taps the property's row and waits for the login. Use `getPropertyRow` for one that fails to connect. */
export async function openProperty(page: Page, name = "Maple Street") {
  await getPropertyRow(page, name).click();
  await page.getByRole("tab", { name: "Home" }).waitFor();
}

export async function openTab(page: Page, name: keyof PropertyTabParamList) {
  await page.getByRole("tab", { name }).click();
}

export async function openSettings(page: Page) {
  await page.getByRole("button", { name: "Open menu" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
}
