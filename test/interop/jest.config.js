// These tests need GDAL and ezdxf, so they are not part of `npm test`.
const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "node"),
  displayName: "interop",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/interop/*.test.js"],
  testTimeout,
};
