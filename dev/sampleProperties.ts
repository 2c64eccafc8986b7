import type { Favorite } from "@/lib/domain/profile/profile";
import { Installation, type InstallationFixture } from "./simulator";
import { HARBOR_OFFICE_FIXTURE } from "./simulator/samples/harborOffice";
import { LAKE_CABIN_FIXTURE } from "./simulator/samples/lakeCabin";
import { MAPLE_STREET_FIXTURE } from "./simulator/samples/mapleStreet";
import { PINE_STUDIO_FIXTURE } from "./simulator/samples/pineStudio";

export interface SampleProperty {
  name: string;
  /** Added to the first simulator port. */
  portOffset: number;
  keyHex: string;
  /** Null for a property on whose port nothing listens. */
  fixture: InstallationFixture | null;
  favorites?: Favorite[];
}

const MAPLE_STREET_FAVORITES: Favorite[] = [
  { objectType: "unit", number: 5 },
  { objectType: "unit", number: 33 },
  { objectType: "camera", cameraId: "maple-street-camera-1" },
  { objectType: "accessPoint", number: 1 },
  { objectType: "scene", number: 4 },
  { objectType: "audioZone", number: 1 },
  { objectType: "unit", number: 2 },
];

const LAKE_CABIN_FAVORITES: Favorite[] = [{ objectType: "camera", cameraId: "lake-cabin-camera-1" }];

/** The properties that `npm run dev` serves and saves. */
export const SAMPLE_PROPERTIES: SampleProperty[] = [
  {
    name: "Maple Street",
    portOffset: 0,
    keyHex: "a1".repeat(16),
    fixture: MAPLE_STREET_FIXTURE,
    favorites: MAPLE_STREET_FAVORITES,
  },
  {
    name: "Lake Cabin",
    portOffset: 1,
    keyHex: "b2".repeat(16),
    fixture: LAKE_CABIN_FIXTURE,
    favorites: LAKE_CABIN_FAVORITES,
  },
  { name: "Harbor Office", portOffset: 2, keyHex: "c3".repeat(16), fixture: HARBOR_OFFICE_FIXTURE },
  { name: "Pine Studio", portOffset: 3, keyHex: "d4".repeat(16), fixture: PINE_STUDIO_FIXTURE },
  { name: "Elm Duplex", portOffset: 4, keyHex: "e5".repeat(16), fixture: null },
];

export function createSampleInstallation({ fixture, keyHex }: SampleProperty): Installation | null {
  return fixture && new Installation(fixture, { keyHex });
}
