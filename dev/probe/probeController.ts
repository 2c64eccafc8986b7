import { parseArgs } from "node:util";
import { createNodeSession, measureLoading, waitForState } from "@/dev/node/nodeSession";
import { ControllerError } from "@/lib/controller/ControllerError";
import type { ControllerSession } from "@/lib/controller/ControllerSession";
import { connectionSchema, getProfileFormValues } from "@/lib/domain/profile/profileForm";
import { createControllerReport } from "./createControllerReport";

const USAGE = "Usage: CONTROLLER_KEY=KEY npm run --silent probe:controller -- --host HOST [--port PORT]";
const EVENT_COUNT = 50;

async function readController(session: ControllerSession): Promise<object> {
  const timingsMs = await measureLoading(session, Math.round);
  session.setVisibleScreen("events");
  session.loadOlderEvents(EVENT_COUNT);
  await waitForState(session, ({ eventLog }) => !eventLog.isLoading);
  return { ...createControllerReport(session.store.getState()), timingsMs };
}

async function probeController(): Promise<object> {
  const { values } = parseArgs({ options: { host: { type: "string" }, port: { type: "string" } } });
  const { data: details, error } = connectionSchema.safeParse({
    ...getProfileFormValues(undefined),
    ...values,
    keyHex: process.env.CONTROLLER_KEY ?? "",
  });
  if (error) return { errorCode: "invalidArguments", message: `${error.issues[0]?.message} ${USAGE}` };

  const session = createNodeSession(details, details.keyHex);
  return readController(session).finally(() => session.disconnect());
}

void probeController()
  .catch((error: NodeJS.ErrnoException) => {
    if (error instanceof ControllerError) return { errorCode: error.code };
    if (error.code?.startsWith("ERR_PARSE_ARGS")) return { errorCode: "invalidArguments", message: USAGE };
    throw error;
  })
  .then((result) => {
    console.log(JSON.stringify(result));
    process.exitCode = "errorCode" in result ? 1 : 0;
  });
