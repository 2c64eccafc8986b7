export { USER_CODES } from "./fixtures/builders";
export { MAXIMUM_FIXTURE } from "./fixtures/maximum";
export { MEDIUM_FIXTURE } from "./fixtures/medium";
export { SMALL_FIXTURE } from "./fixtures/small";
export { Installation, type InstallationsByAddress } from "./Installation";
export type { InstallationFixture } from "./InstallationState";
export { createFakeLinkFactory } from "./json/FakeControllerLink";
export { MemoryNetwork } from "./omnilink/MemoryNetwork";
export { DEFAULT_KEY_HEX, type InstallationOptions } from "./options";
