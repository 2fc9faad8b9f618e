import { choosePreviewCamera } from "../../../src/utils/tiles/tileCameras";
import { parseWmsCapabilities } from "../../../src/utils/tiles/wmsCapabilities";

const BOUNDS = { west: 5, south: 47, east: 15, north: 55 };

test("lists the named layers of version 1.3.0, which inherit their parent's extent", () => {
  const xml = `<WMS_Capabilities xmlns="http://www.opengis.net/wms"><Service><Name>WMS</Name></Service><Capability>
    <Layer><Title>Group</Title>
      <EX_GeographicBoundingBox>
        <westBoundLongitude>5</westBoundLongitude><eastBoundLongitude>15</eastBoundLongitude>
        <southBoundLatitude>47</southBoundLatitude><northBoundLatitude>55</northBoundLatitude>
      </EX_GeographicBoundingBox>
      <Layer><Name>parcels</Name><Title>Parcels</Title><Style><Name>red</Name></Style></Layer>
      <Layer><Name>soil</Name></Layer>
    </Layer></Capability></WMS_Capabilities>`;

  expect(parseWmsCapabilities(Buffer.from(xml))).toEqual([
    { name: "parcels", title: "Parcels", bounds: BOUNDS },
    { name: "soil", title: "soil", bounds: BOUNDS },
  ]);
});

test("reads version 1.1.1 in Latin-1", () => {
  const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>
    <!DOCTYPE WMT_MS_Capabilities SYSTEM "capabilities_1_1_1.dtd" [<!ELEMENT VendorSpecificCapabilities EMPTY>]>
    <WMT_MS_Capabilities><Capability><Layer><Name>alk</Name><Title>Flurstücke</Title>
      <LatLonBoundingBox minx="5" miny="47" maxx="15" maxy="55"/></Layer></Capability></WMT_MS_Capabilities>`;

  expect(parseWmsCapabilities(Buffer.from(xml, "latin1"))).toEqual([
    { name: "alk", title: "Flurstücke", bounds: BOUNDS },
  ]);
});

test.each(["", "<html><p>Sign in", "<ServiceExceptionReport/>"])("refuses %j", (text) => {
  expect(() => parseWmsCapabilities(Buffer.from(text))).toThrow(expect.objectContaining({ code: "wms_no_layers" }));
});

test("the preview moves into a layer's extent only when the map is outside it", () => {
  const insideCamera = { center: { lat: 48, lng: 6 }, zoom: 16 };

  expect(choosePreviewCamera(insideCamera, BOUNDS)).toEqual(insideCamera);
  expect(choosePreviewCamera({ center: { lat: 21, lng: 105 }, zoom: 16 }, BOUNDS).center.lng).toBe(10);
});
