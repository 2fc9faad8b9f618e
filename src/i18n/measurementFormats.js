import { formatCoordinate } from "../utils/coordinates/formatCoordinate";
import { resolveAreaUnit } from "../utils/units/areaUnits";
import { splitIntoCompoundUnits } from "../utils/units/compoundUnits";
import { LENGTH_UNITS } from "../utils/units/lengthUnits";

function countLengthFractionDigits(value) {
  if (value < 9.995) {
    return 2;
  }
  return value < 99.95 ? 1 : 0;
}

export function createMeasurementFormats(settings, translate, { formatNumber, formatFixed, formatMagnitude }) {
  const { areaUnit, unitSizes, lengthUnit, coordFormat } = settings;
  const { edgeUnit } = LENGTH_UNITS[lengthUnit];

  const getAreaUnitSymbol = (unitCode = areaUnit) => translate(`units.symbols.${unitCode}`);
  const getLengthUnitSymbol = (unitCode = lengthUnit) => translate(`units.lengthSymbols.${unitCode}`);

  function formatAreaValue(areaM2, unitCode = areaUnit) {
    return formatMagnitude(areaM2 / resolveAreaUnit(unitCode, unitSizes).m2PerUnit);
  }

  function formatArea(areaM2, unitCode = areaUnit) {
    return `${formatAreaValue(areaM2, unitCode)} ${getAreaUnitSymbol(unitCode)}`;
  }

  function formatUnitSize(sizeM2) {
    return `${formatNumber(sizeM2, sizeM2 < 100 ? 4 : 2)} ${getAreaUnitSymbol("m2")}`;
  }

  /** Returns "1 sào = 500 m²" when the chosen unit's size varies by region, and otherwise null. */
  function formatUnitDefinition() {
    const { baseCode, m2PerUnit } = resolveAreaUnit(areaUnit, unitSizes);
    return baseCode ? `1 ${getAreaUnitSymbol()} = ${formatUnitSize(m2PerUnit)}` : null;
  }

  function formatLengthValue(lengthM, unitCode = lengthUnit) {
    const value = lengthM / LENGTH_UNITS[unitCode].metersPerUnit;
    return unitCode === edgeUnit ? formatFixed(value, countLengthFractionDigits(value)) : formatMagnitude(value);
  }

  function formatLength(lengthM, unitCode = lengthUnit) {
    return `${formatLengthValue(lengthM, unitCode)} ${getLengthUnitSymbol(unitCode)}`;
  }

  return {
    getAreaUnitSymbol,
    getLengthUnitSymbol,
    formatAreaValue,
    formatArea,
    formatUnitSize,
    formatUnitDefinition,
    formatLengthValue,
    formatLength,
    /** For a figure that leaves the app, where the reader cannot know the local size of the unit. */
    formatAreaWithDefinition(areaM2) {
      const definition = formatUnitDefinition();
      return definition ? `${formatArea(areaM2)} (${definition})` : formatArea(areaM2);
    },
    /** Returns "6 rai 1 ngan 0 wa²", or null when deeds do not write the chosen unit in parts. */
    formatCompoundArea(areaM2) {
      const parts = splitIntoCompoundUnits(areaM2, areaUnit, unitSizes);
      return parts && parts.map(({ code, value }) => `${formatNumber(value, 1)} ${getAreaUnitSymbol(code)}`).join(" ");
    },
    /** In metres or feet, rounded for a label. */
    formatEdgeLength: (lengthM) => formatLength(lengthM, edgeUnit),
    /** In metres or feet with two decimals, for tables and staking out. */
    formatPreciseLength: (lengthM) =>
      `${formatFixed(lengthM / LENGTH_UNITS[edgeUnit].metersPerUnit, 2)} ${getLengthUnitSymbol(edgeUnit)}`,
    formatCoordinate: (point) => formatCoordinate(point, coordFormat),
  };
}
