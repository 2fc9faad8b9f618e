const { version } = require("../package.json");

module.exports = {
  name: "Hektami preview",
  slug: "hektami-preview",
  version,
  userInterfaceStyle: "light",
  platforms: ["web"],
  web: { output: "single" },
};
