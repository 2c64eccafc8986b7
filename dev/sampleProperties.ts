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
}

/** The properties that `npm run dev` serves and saves. */
export const SAMPLE_PROPERTIES: SampleProperty[] = [
  { name: "Maple Street", portOffset: 0, keyHex: "a1".repeat(16), fixture: MAPLE_STREET_FIXTURE },
  { name: "Lake Cabin", portOffset: 1, keyHex: "b2".repeat(16), fixture: LAKE_CABIN_FIXTURE },
  { name: "Harbor Office", portOffset: 2, keyHex: "c3".repeat(16), fixture: HARBOR_OFFICE_FIXTURE },
  { name: "Pine Studio", portOffset: 3, keyHex: "d4".repeat(16), fixture: PINE_STUDIO_FIXTURE },
  { name: "Elm Duplex", portOffset: 4, keyHex: "e5".repeat(16), fixture: null },
];

export function createSampleInstallation({ fixture, keyHex }: SampleProperty): Installation | null {
  return fixture && new Installation(fixture, { keyHex });
}
