const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = Number(process.env.PREVIEW_PORT ?? 8099);
const BASE_URL = `http://127.0.0.1:${PORT}`;
// PREVIEW_SERVER=dev tests what `npm run dev` serves instead of the export, which is bundled and styled differently.
const SERVER_COMMAND =
  process.env.PREVIEW_SERVER === "dev" ? `npm run dev -- --port ${PORT}` : `node dev/server/serveExport.js ${PORT}`;
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
  }
  return path;
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  webServer: { command: SERVER_COMMAND, url: BASE_URL, env: { BROWSER: "none" } },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-AU",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 1.5 } },
  ],
});
