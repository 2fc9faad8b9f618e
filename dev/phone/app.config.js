const path = require("node:path");
const { loadProjectEnv } = require("@expo/env");

// This directory only serves JavaScript to a development build, which is built from the repository's root.
loadProjectEnv(path.join(__dirname, "..", ".."), { force: true });
const { name, slug, version, platforms, userInterfaceStyle, extra } = require("../../app.config");

module.exports = { name, slug, version, platforms, userInterfaceStyle, extra };
