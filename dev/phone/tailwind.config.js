// Tailwind looks for its configuration in the directory in which Metro starts.
module.exports = require("../../tailwind.config");
