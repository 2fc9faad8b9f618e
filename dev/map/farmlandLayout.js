// The generated landscape is a grid of square sections. Positions are fractions of a section's side.

const MIN_FIELD_SIDE = 0.3;
const CROP_COLORS = ["#3f6234", "#4a6d39", "#35552f", "#5d7a40", "#71854a", "#a39b6c", "#b5a97f", "#80704f", "#44683f"];

/** Returns a generator of numbers in [0, 1) that depends only on the integers `x` and `y`. */
export function createRandom(x, y) {
  let state = Math.imul(x, 73_856_093) ^ Math.imul(y, 19_349_663);
  return function generateNumber() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    const mixed = Math.imul(state ^ (state >>> 15), 2_246_822_519);
    return ((mixed ^ (mixed >>> 13)) >>> 0) / 2 ** 32;
  };
}

function divideIntoFields({ x, y, width, height }, random) {
  if (Math.max(width, height) < MIN_FIELD_SIDE + random() * 0.4) {
    const color = CROP_COLORS[Math.floor(random() * CROP_COLORS.length)];
    return [{ x, y, width, height, color, rowSpacing: 0.006 + random() * 0.008, hasHedge: random() < 0.3 }];
  }
  const ratio = 0.35 + random() * 0.3;
  const halves =
    width > height
      ? [
          { x, y, width: width * ratio, height },
          { x: x + width * ratio, y, width: width * (1 - ratio), height },
        ]
      : [
          { x, y, width, height: height * ratio },
          { x, y: y + height * ratio, width, height: height * (1 - ratio) },
        ];
  return halves.flatMap((half) => divideIntoFields(half, random));
}

function createHedge({ x, y, width }, random) {
  return Array.from({ length: Math.floor(width * 80) }, () => ({
    x: x + 0.015 + random() * (width - 0.03),
    y: y + 0.016 + random() * 0.008,
    radius: 0.004 + random() * 0.005,
  }));
}

function createPond(random) {
  const center = { x: 0.25 + random() * 0.5, y: 0.25 + random() * 0.5 };
  const radius = 0.03 + random() * 0.06;
  const phase = random() * 2 * Math.PI;
  return Array.from({ length: 48 }, (_, index) => {
    const angle = (index / 48) * 2 * Math.PI;
    const distance = radius * (1 + 0.3 * Math.sin(2 * angle + phase) + 0.14 * Math.sin(3 * angle - 2 * phase));
    return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
  });
}

function createFarmyard(random) {
  const yard = { x: 0.1 + random() * 0.7, y: 0.9, width: 0.1, height: 0.1 };
  const buildings = [
    { x: yard.x + 0.012, y: 0.915, width: 0.04, height: 0.018, color: "#c9ccd0" },
    { x: yard.x + 0.064, y: 0.945, width: 0.022, height: 0.014, color: "#9c5541" },
  ];
  return { yard, buildings };
}

export function createSection(column, row) {
  const random = createRandom(column, row);
  const fields = divideIntoFields({ x: 0, y: 0, width: 1, height: 1 }, random);
  return {
    fields,
    trees: fields.filter(({ hasHedge }) => hasHedge).flatMap((field) => createHedge(field, random)),
    pond: random() < 0.55 ? createPond(random) : null,
    farmyard: random() < 0.6 ? createFarmyard(random) : null,
  };
}
