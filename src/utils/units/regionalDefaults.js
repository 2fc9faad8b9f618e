// Keyed by ISO 3166 region, default first. A unit whose size varies inside the country is offered but is never the
// default, because its default size would give some users a wrong figure.
const AREA_UNITS_BY_REGION = {
  BD: ["acre", "bigha", "m2"],
  BR: ["hectare", "alqueire", "m2"],
  CA: ["acre", "hectare", "ft2"],
  CN: ["mu", "hectare", "m2"],
  CR: ["hectare", "manzana", "m2"],
  GB: ["acre", "hectare", "m2"],
  ID: ["m2", "hectare", "ubin"],
  IE: ["acre", "hectare", "m2"],
  IL: ["dunam", "m2"],
  IN: ["acre", "guntha", "cent", "bigha"],
  JO: ["dunam", "m2"],
  JP: ["tsubo", "tan", "m2"],
  KR: ["pyeong", "m2", "hectare"],
  NP: ["ropani", "aana", "m2"],
  PK: ["acre", "kanal", "marla"],
  PR: ["cuerda", "acre", "m2"],
  PS: ["dunam", "m2"],
  TH: ["rai", "hectare", "m2"],
  TR: ["dunam", "hectare", "m2"],
  US: ["acre", "ft2", "hectare"],
  VN: ["m2", "sao", "cong", "hectare"],
};
const FALLBACK_AREA_UNITS = ["hectare", "m2", "acre"];
const REGIONS_USING_FEET = ["US", "LR", "MM"];

export function getRegionalUnitSettings(regionCode) {
  const areaUnits = AREA_UNITS_BY_REGION[regionCode] ?? FALLBACK_AREA_UNITS;
  return {
    areaUnit: areaUnits[0],
    recentAreaUnits: areaUnits,
    lengthUnit: REGIONS_USING_FEET.includes(regionCode) ? "ft" : "m",
  };
}
