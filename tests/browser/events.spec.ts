import { Installation, MAXIMUM_FIXTURE } from "@/dev/simulator";
import { expectAccessible } from "./support/expectAccessible";
import { openProperty, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

test("scrolling reaches the end of a full log with a bounded number of rows mounted", async ({
  app,
  page,
}) => {
  await app.open({ profiles: [await app.serveController(new Installation(MAXIMUM_FIXTURE))] });
  await openProperty(page);
  await openTab(page, "Events");
  await page.getByText("Controller time").waitFor();
  await expectAccessible(page);

  await expect(async () => {
    await page.getByTestId("event-list").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText("No older events")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  expect(await page.getByText(/^\d+:\d\d\s[AP]M$/).count()).toBeLessThan(150);
});
