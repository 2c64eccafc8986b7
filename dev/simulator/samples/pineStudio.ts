import {
  createDimmer,
  createUserActor,
  createZones,
  USER_CODES,
  USERS,
} from "@/dev/simulator/fixtures/builders";
import type { InstallationFixture } from "@/dev/simulator/InstallationState";

/** A Lumina without thermostats, audio or doors. */
export const PINE_STUDIO_FIXTURE: InstallationFixture = {
  duressCode: USER_CODES.duress,
  options: { model: "Lumina", firmwareVersion: "3.4" },
  events: [
    {
      minutesAgo: 1500,
      details: { kind: "areaModeSet", mode: "party", areaNumber: 1, actor: createUserActor(2) },
    },
    {
      minutesAgo: 1190,
      details: { kind: "areaModeSet", mode: "away", areaNumber: 1, actor: createUserActor(2) },
    },
    {
      minutesAgo: 95,
      details: { kind: "areaModeSet", mode: "home", areaNumber: 1, actor: createUserActor(1) },
    },
  ],
  objects: {
    area: [{ number: 1, name: "Studio", isEnabled: true, mode: "home" }],
    zone: createZones([
      ["Entry Motion", "automation"],
      ["Sink Leak", "water"],
    ]),
    unit: [
      createDimmer(1, "Gallery Wall", 70),
      createDimmer(2, "Work Table", 100),
      createDimmer(3, "Reading Nook"),
      { number: 4, name: "Entry", kind: "switch" },
    ],
    scene: [
      { number: 1, name: "Work", levelsByUnitNumber: { 1: 70, 2: 100, 3: 0 } },
      { number: 2, name: "Open House", levelsByUnitNumber: { 1: 100, 2: 20, 3: 40, 4: 100 } },
    ],
    user: USERS,
  },
};
