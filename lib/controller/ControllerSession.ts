import { createStore, type StoreApi } from "zustand/vanilla";
import type { ObjectReference } from "@/lib/domain/system/controllerObjects";
import { ObjectCache } from "./cache/ObjectCache";
import type { CommandOutcome } from "./commands/commandOutcome";
import { CommandRunner } from "./commands/CommandRunner";
import {
  SecurityActions,
  type AreaModeRequest,
  type AreaModeResult,
  type SecurityOutcome,
  type ZoneBypassRequest,
} from "./commands/SecurityActions";
import { ConnectionManager, type ConnectionOptions } from "./ConnectionManager";
import type { DeviceCommand } from "./ControllerCommand";
import { ControllerError } from "./ControllerError";
import { EventLogReader } from "./events/EventLogReader";
import { FailingRequests } from "./FailingRequests";
import type { LoadContext } from "./loading/LoadContext";
import { Loader } from "./loading/Loader";
import type { VisibleScreen } from "./loading/taskOrder";
import type { OpenedLink } from "./openLink";
import { createInitialSessionState, type SessionState } from "./sessionState";

interface ActiveConnection {
  loader: Loader;
  runner: CommandRunner;
  security: SecurityActions;
}

/**
 * Everything live about one property. Each property has its own session and store, so nothing
 * of one can reach another. Names stay in memory from one connection to the next.
 */
export class ControllerSession {
  readonly store: StoreApi<SessionState>;
  private readonly cache = new ObjectCache((collections) => this.store.setState({ collections }));
  private readonly failingRequests = new FailingRequests();
  private readonly eventLogReader: EventLogReader;
  private readonly connectionManager: ConnectionManager;
  private active: ActiveConnection | null = null;
  private visibleScreen: VisibleScreen = "dashboard";
  private favorites: readonly ObjectReference[] = [];
  private lastStatusAt: number | null = null;

  constructor(options: ConnectionOptions) {
    this.store = createStore(() => createInitialSessionState(this.cache.getCollections()));
    this.eventLogReader = new EventLogReader(this.store);
    this.connectionManager = new ConnectionManager(options, {
      onConnectionChange: (connection) => this.store.setState({ connection }),
      onOpen: (opened) => this.handleOpen(opened),
      onClose: () => this.handleClose(),
      onStatus: (update) => {
        this.lastStatusAt = Date.now();
        this.cache.applyStatusUpdate(update);
        this.active?.loader.handleStatusUpdate(update);
      },
      onTroublesChanged: () => this.active?.loader.addTask("troubles"),
    });
  }

  /** Connects now, unless a connection is open or being opened. Failures are retried until `disconnect`. */
  connect(): void {
    this.connectionManager.connect();
  }

  disconnect(): void {
    this.connectionManager.disconnect();
  }

  /** The data of `visibleScreen` is loaded first, after the arming state. */
  setVisibleScreen(visibleScreen: VisibleScreen): void {
    this.visibleScreen = visibleScreen;
    this.active?.loader.setVisibleScreen(visibleScreen);
  }

  setFavorites(favorites: readonly ObjectReference[]): void {
    this.favorites = favorites;
    this.active?.loader.addTask("favorites");
  }

  /** Reads the zones ahead of all loading. Resolves with whether they are now current. */
  async refreshZones(): Promise<boolean> {
    if (this.active === null) return false;
    try {
      await this.active.loader.refreshZones();
      return true;
    } catch (error) {
      if (error instanceof ControllerError) return false;
      throw error;
    }
  }

  /** Reads the records added since the last read. Like `loadOlderEvents`, it runs while Events is visible. */
  refreshEvents(): void {
    if (this.active === null) return;
    this.eventLogReader.requestNewRecords();
    this.active.loader.addTask("events");
  }

  loadOlderEvents(recordCount?: number): void {
    if (this.active === null) return;
    this.eventLogReader.requestOlderRecords(recordCount);
    this.active.loader.addTask("events");
  }

  async sendCommand(
    command: DeviceCommand,
    options: { isDebounced?: boolean } = {},
  ): Promise<CommandOutcome> {
    return this.active?.runner.send(command, options) ?? "offline";
  }

  async setAreaMode(request: AreaModeRequest): Promise<AreaModeResult> {
    return this.active?.security.setAreaMode(request) ?? { outcome: "offline", unrestoredZoneNumbers: [] };
  }

  async setZoneBypass(request: ZoneBypassRequest): Promise<SecurityOutcome> {
    return this.active?.security.setZoneBypass(request) ?? "offline";
  }

  private handleOpen({ link, systemInformation }: OpenedLink): void {
    const context: LoadContext = {
      link: this.failingRequests.guardLink(link),
      cache: this.cache,
      store: {
        getState: this.store.getState,
        setState: (update) => {
          if (this.active?.loader === loader) this.store.setState(update);
        },
      },
    };
    const loader: Loader = new Loader(context, {
      visibleScreen: this.visibleScreen,
      getFavorites: () => this.favorites,
      eventLogReader: this.eventLogReader,
      onUnexpectedError: (error) => this.connectionManager.handleUnexpectedError(error),
    });
    const runner = new CommandRunner(context, loader);
    this.active = { loader, runner, security: new SecurityActions(context, runner, loader) };

    this.store.setState({ systemInformation });
    this.cache.markConnected();
    loader.start();
  }

  private handleClose(): void {
    this.active?.loader.stop();
    this.active?.runner.stop();
    this.active = null;
    this.eventLogReader.cancelRequests();
    this.cache.markDisconnected(this.lastStatusAt);
    this.store.setState({
      troubles: null,
      clock: null,
      nowPlayingBySourceNumber: {},
    });
  }
}
