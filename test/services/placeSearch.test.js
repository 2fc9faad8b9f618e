import { RANK_PREFIX_SQL } from "../../src/db/gazetteerRepository";
import { createPlaceSearch } from "../../src/services/placeSearch/createPlaceSearch";
import { createPlaceKey } from "../../src/utils/placeKeys";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { openTestGazetteer } from "../fakes/fakeGazetteer";
import { startTestApp } from "../support/startTestApp";

let database;
let searchPlaces;

beforeAll(async () => {
  database = await openTestGazetteer();
  ({ searchPlaces } = createPlaceSearch(database));
});

test.each([
  ["ha noi", "Hanoi", "Vietnam"],
  ["Hà Nội", "Hanoi", "Vietnam"],
  ["da lat", "Đà Lạt", "Vietnam"],
  ["Đà Lạt", "Đà Lạt", "Vietnam"],
  ["東京", "Tokyo", "Japan"],
  ["서울", "Seoul", "South Korea"],
  ["กรุงเทพ", "Bangkok", "Thailand"],
  ["munchen", "Munich", "Germany"],
  ["Munich", "Munich", "Germany"],
  ["springfield illinois", "Springfield", "Illinois, United States"],
  ["Springfield, IL, USA", "Springfield", "Illinois, United States"],
  ["paris", "Paris", "France"],
  ["paris tx", "Paris", "Texas, United States"],
  ["da lat viet nam", "Đà Lạt", "Vietnam"],
  ["Roma", "Rome", "Italy"],
  ["sao pau", "São Paulo", "Brazil"],
  ["st louis", "St. Louis", "Missouri, United States"],
  ["coeur dalene", "Coeur d'Alene", "Idaho, United States"],
])("%s gives %s first", async (query, expectedName, expectedLocality) => {
  const [place] = await searchPlaces(query);

  expect(place).toMatchObject({ name: expectedName, locality: expect.stringContaining(expectedLocality) });
});

test("a result has GeoNames' coordinates and no other field", async () => {
  const [place] = await searchPlaces("munich");

  expect(place).toEqual({ name: "Munich", locality: "Bavaria, Germany", lat: 48.13743, lng: 11.57549 });
});

test("an exact name ranks above a larger place that only starts with it", async () => {
  const names = (await searchPlaces("melbourn")).map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual(["Melbourn", "Melbourne"]);
});

test.each(["s", "san", "springfield"])("%s gives 10 results", async (query) => {
  expect(await searchPlaces(query)).toHaveLength(10);
});

test.each(["", "  ", "%", "_", "'; DROP TABLE places; --", "🌾", "\0", "zzzzqq", "a".repeat(10_000)])(
  "finds nothing for unmatched text %#",
  async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  },
);

test("the stored results of a common prefix equal those of a full ranking", async () => {
  const storedRows = await database.getAllAsync(
    "SELECT place_id, rank FROM common_prefixes WHERE prefix = 'sa' ORDER BY rank DESC, place_id",
  );

  expect(storedRows).toEqual(await database.getAllAsync(RANK_PREFIX_SQL, { $key: "sa" }));
});

test("the asset was built with the current key function", async () => {
  const places = await database.getAllAsync("SELECT id, name FROM places WHERE id % 20 = 0");
  const selectName = database.connection.prepare("SELECT 1 FROM place_names WHERE name_key = ? AND place_id = ?");

  expect(places.filter(({ id, name }) => !selectName.get(createPlaceKey(name), id))).toEqual([]);
});

test("the gazetteer opens once, on the first search", async () => {
  const openGazetteer = jest.fn(openTestGazetteer);
  const { services } = await startTestApp(createTestPlatform({ openGazetteer }));
  expect(openGazetteer).not.toHaveBeenCalled();

  await Promise.all([services.placeSearch.searchPlaces("hanoi"), services.placeSearch.searchPlaces("seoul")]);

  expect(openGazetteer).toHaveBeenCalledTimes(1);
});

test("a failed opening is tried again by the next search", async () => {
  const openGazetteer = jest.fn(openTestGazetteer).mockRejectedValueOnce(new Error("asset read failed"));
  const { services } = await startTestApp(createTestPlatform({ openGazetteer }));

  await expect(services.placeSearch.searchPlaces("hanoi")).rejects.toThrow("asset read failed");

  expect((await services.placeSearch.searchPlaces("hanoi"))[0].name).toBe("Hanoi");
});
