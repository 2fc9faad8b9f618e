// The header, tables, blocks and objects without which AutoCAD refuses a drawing of release 2000 or later.
import { formatDegrees } from "../planarGeometry";
import { formatGroups, formatMeters, formatSection } from "./groups";

const AUTOCAD_2004 = "AC1018";
const UNITS_METERS = 6;
const MEASUREMENT_METRIC = 1;
const VIEW_MARGIN_FACTOR = 1.3;

/** `color` is an AutoCAD Color Index. */
export const LAYERS = {
  area: { name: "OUTLINES", color: 30 },
  hole: { name: "HOLES", color: 1 },
  line: { name: "LINES", color: 5 },
  split: { name: "SPLIT", color: 8 },
  label: { name: "LABELS", color: 7 },
  origin: { name: "ORIGIN", color: 8 },
};

// Objects that others refer to have fixed handles. All other handles are allocated from FIRST_FREE_HANDLE upwards.
export const HANDLES = {
  root: "1",
  groups: "2",
  plotStyles: "3",
  normalPlotStyle: "4",
  modelSpace: "5",
  paperSpace: "6",
};
const FIRST_FREE_HANDLE = 0x10;

const SPACES = [
  { name: "*Model_Space", handle: HANDLES.modelSpace, spaceGroups: [] },
  { name: "*Paper_Space", handle: HANDLES.paperSpace, spaceGroups: [67, 1] },
];

export function createHandleAllocator() {
  let nextHandle = FIRST_FREE_HANDLE;
  return () => (nextHandle++).toString(16).toUpperCase();
}

export function listPointGroups({ x, y }) {
  return [10, formatMeters(x), 20, formatMeters(y), 30, 0];
}

function formatHeader({ origin, extents }, handleSeed) {
  return [
    formatGroups(9, "$ACADVER", 1, AUTOCAD_2004),
    formatGroups(9, "$DWGCODEPAGE", 3, "ANSI_1252"),
    formatGroups(9, "$EXTMIN", ...listPointGroups(extents.min)),
    formatGroups(9, "$EXTMAX", ...listPointGroups(extents.max)),
    formatGroups(9, "$HANDSEED", 5, handleSeed),
    formatGroups(9, "$MEASUREMENT", 70, MEASUREMENT_METRIC),
    formatGroups(9, "$INSUNITS", 70, UNITS_METERS),
    // AutoCAD reads custom properties only after $LASTSAVEDBY.
    formatGroups(9, "$LASTSAVEDBY", 1, "Hektami"),
    formatGroups(9, "$CUSTOMPROPERTYTAG", 1, "origin_latitude", 9, "$CUSTOMPROPERTY", 1, formatDegrees(origin.lat)),
    formatGroups(9, "$CUSTOMPROPERTYTAG", 1, "origin_longitude", 9, "$CUSTOMPROPERTY", 1, formatDegrees(origin.lng)),
  ].join("");
}

function createViewportRecord({ min, max }) {
  const corners = [10, 0, 20, 0, 11, 1, 21, 1];
  const center = [12, formatMeters((min.x + max.x) / 2), 22, formatMeters((min.y + max.y) / 2)];
  const viewHeightM = VIEW_MARGIN_FACTOR * Math.max(max.x - min.x, max.y - min.y, 1);
  const planView = [16, 0, 26, 0, 36, 1, 17, 0, 27, 0, 37, 0, 40, formatMeters(viewHeightM), 41, 1, 42, 50];
  return { name: "*Active", groups: [...corners, ...center, ...planView] };
}

function formatTables(extents, allocateHandle) {
  function formatTable(type, subclass, records) {
    const tableHandle = allocateHandle();
    const isDimensionStyle = type === "DIMSTYLE";
    const formatRecord = ({ name, handle = allocateHandle(), groups = [] }) =>
      formatGroups(0, type, isDimensionStyle ? 105 : 5, handle, 330, tableHandle, 100, "AcDbSymbolTableRecord") +
      formatGroups(100, subclass, 2, name, 70, 0, ...groups);
    return [
      formatGroups(0, "TABLE", 2, type, 5, tableHandle, 330, 0, 100, "AcDbSymbolTable", 70, records.length),
      isDimensionStyle ? formatGroups(100, "AcDbDimStyleTable") : "",
      ...records.map(formatRecord),
      formatGroups(0, "ENDTAB"),
    ].join("");
  }

  const lineTypes = ["ByBlock", "ByLayer", "Continuous"].map((name) => ({
    name,
    groups: [3, "", 72, 65, 73, 0, 40, 0],
  }));
  const layers = [{ name: "0", color: 7 }, ...Object.values(LAYERS)].map(({ name, color }) => ({
    name,
    groups: [62, color, 6, "Continuous", 370, -3, 390, HANDLES.normalPlotStyle],
  }));
  // A TrueType font, because AutoCAD's shape fonts lack most non-Latin letters.
  const textStyle = { name: "Standard", groups: [40, 0, 41, 1, 50, 0, 71, 0, 42, 2.5, 3, "arial.ttf", 4, ""] };
  return [
    formatTable("VPORT", "AcDbViewportTableRecord", [createViewportRecord(extents)]),
    formatTable("LTYPE", "AcDbLinetypeTableRecord", lineTypes),
    formatTable("LAYER", "AcDbLayerTableRecord", layers),
    formatTable("STYLE", "AcDbTextStyleTableRecord", [textStyle]),
    formatTable("VIEW", "AcDbViewTableRecord", []),
    formatTable("UCS", "AcDbUCSTableRecord", []),
    formatTable("APPID", "AcDbRegAppTableRecord", [{ name: "ACAD" }]),
    formatTable("DIMSTYLE", "AcDbDimStyleTableRecord", [{ name: "Standard" }]),
    formatTable("BLOCK_RECORD", "AcDbBlockTableRecord", SPACES),
  ].join("");
}

function formatBlocks(allocateHandle) {
  return SPACES.flatMap(({ name, handle, spaceGroups }) => {
    const entityGroups = [330, handle, 100, "AcDbEntity", ...spaceGroups, 8, "0"];
    return [
      formatGroups(0, "BLOCK", 5, allocateHandle(), ...entityGroups, 100, "AcDbBlockBegin"),
      formatGroups(2, name, 70, 0, 10, 0, 20, 0, 30, 0, 3, name, 1, ""),
      formatGroups(0, "ENDBLK", 5, allocateHandle(), ...entityGroups, 100, "AcDbBlockEnd"),
    ];
  }).join("");
}

function formatObjects() {
  const { root, groups, plotStyles, normalPlotStyle } = HANDLES;
  return [
    formatGroups(0, "DICTIONARY", 5, root, 330, 0, 100, "AcDbDictionary", 281, 1),
    formatGroups(3, "ACAD_GROUP", 350, groups, 3, "ACAD_PLOTSTYLENAME", 350, plotStyles),
    formatGroups(0, "DICTIONARY", 5, groups, 330, root, 100, "AcDbDictionary", 281, 1),
    formatGroups(0, "ACDBDICTIONARYWDFLT", 5, plotStyles, 330, root, 100, "AcDbDictionary", 281, 1),
    formatGroups(3, "Normal", 350, normalPlotStyle, 100, "AcDbDictionaryWithDefault", 340, normalPlotStyle),
    formatGroups(0, "ACDBPLACEHOLDER", 5, normalPlotStyle, 330, plotStyles),
  ].join("");
}

function formatClasses() {
  return [
    ["ACDBDICTIONARYWDFLT", "AcDbDictionaryWithDefault"],
    ["ACDBPLACEHOLDER", "AcDbPlaceHolder"],
  ]
    .map(([type, name]) =>
      formatGroups(0, "CLASS", 1, type, 2, name, 3, "ObjectDBX Classes", 90, 0, 91, 1, 280, 0, 281, 0),
    )
    .join("");
}

/** Returns the whole file around `entities`, whose handles came from `allocateHandle`. */
export function formatDrawing({ origin, extents, entities, allocateHandle }) {
  const tables = formatTables(extents, allocateHandle);
  const blocks = formatBlocks(allocateHandle);
  return [
    // $HANDSEED must exceed every handle, so it is allocated last.
    formatSection("HEADER", formatHeader({ origin, extents }, allocateHandle())),
    formatSection("CLASSES", formatClasses()),
    formatSection("TABLES", tables),
    formatSection("BLOCKS", blocks),
    formatSection("ENTITIES", entities),
    formatSection("OBJECTS", formatObjects()),
    formatGroups(0, "EOF"),
  ].join("");
}
