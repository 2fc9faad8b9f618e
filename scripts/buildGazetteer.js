// Builds assets/gazetteer.db from the GeoNames data (CC BY 4.0) in two pinned npm packages.
const path = require("node:path");
const { readPlaces } = require("./gazetteer/readPlaces");
const { writeGazetteer } = require("./gazetteer/writeGazetteer");

const OUTPUT_PATH = path.join(__dirname, "../assets/gazetteer.db");

const places = readPlaces();
writeGazetteer(places, OUTPUT_PATH);
console.log(`Wrote ${places.length} places to ${OUTPUT_PATH}`);
