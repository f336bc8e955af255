import { test as baseTest, expect } from "@playwright/test";

import { createPreviewDriver } from "./createPreviewDriver";
import { DEVICES } from "./devices";

const LOCALES = { en: "en-GB", ar: "ar-SA" };

/**
 * Playwright's `test` with a `driver` that has the preview open at the disclaimer. Options:
 * `language` and `deviceName`. An uncaught error or a request to another origin fails the test.
 */
export const test = baseTest.extend({
  language: ["en", { option: true }],
  deviceName: ["phone", { option: true }],
  locale: ({ language }, provide) => provide(LOCALES[language]),
  viewport: ({ deviceName }, provide) => provide(DEVICES[deviceName].viewport),
  colorScheme: ({ deviceName }, provide) => provide(DEVICES[deviceName].colorScheme ?? "light"),

  driver: async ({ page, context, baseURL, language, deviceName }, provide) => {
    const externalUrls = [];
    const pageErrors = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    page.on("websocket", (socket) => externalUrls.push(socket.url()));
    page.on("pageerror", (error) => pageErrors.push(error.message));

    const { insets, fontScale } = DEVICES[deviceName];
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });

    const driver = createPreviewDriver(page, language);
    await driver.open({ fontScale });
    await provide(driver);

    expect(externalUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});
