"""Prints, as JSON, what GDAL or ezdxf reads from a file.

Usage: read_export.py gdal|ezdxf PATH
"""

import json
import sys

import ezdxf
import ezdxf.math
from ezdxf import recover
from osgeo import gdal, ogr, osr

gdal.UseExceptions()
ogr.UseExceptions()


def create_reference(proj_text):
    reference = osr.SpatialReference()
    reference.ImportFromProj4(proj_text)
    reference.SetAxisMappingStrategy(osr.OAMS_TRADITIONAL_GIS_ORDER)
    return reference


def list_paths(geometry):
    if geometry.GetGeometryCount() == 0:
        return [geometry.GetPoints()]
    return [path for part in geometry for path in list_paths(part)]


def project_to_meters(geometry):
    """Returns geometry in an equal-area plane centered on its first vertex."""
    lng, lat = list_paths(geometry)[0][0][:2]
    source = create_reference("+proj=longlat +datum=WGS84")
    target = create_reference(f"+proj=laea +datum=WGS84 +lat_0={lat} +lon_0={lng}")
    projected = geometry.Clone()
    projected.Transform(osr.CoordinateTransformation(source, target))
    return projected


def describe_feature(feature, is_geographic):
    geometry = feature.GetGeometryRef()
    metric_geometry = project_to_meters(geometry) if is_geographic else geometry
    is_surface = geometry.GetDimension() == 2
    paths = list_paths(geometry)
    return {
        "fields": {name.lower(): value for name, value in feature.items().items()},
        "dimension": geometry.GetDimension(),
        "isValid": geometry.IsValid(),
        "areaM2": metric_geometry.GetArea() if is_surface else None,
        "lengthM": metric_geometry.Length() if geometry.GetDimension() == 1 else None,
        "paths": [[point[:2] for point in path] for path in paths],
    }


def read_with_gdal(path):
    warnings = []
    gdal.PushErrorHandler(lambda _level, _number, message: warnings.append(message))
    options = ["X_POSSIBLE_NAMES=longitude", "Y_POSSIBLE_NAMES=latitude"] if path.endswith(".csv") else []
    dataset = gdal.OpenEx(f"/vsizip/{path}" if path.endswith(".zip") else path, gdal.OF_VECTOR, open_options=options)
    layers = [dataset.GetLayer(index) for index in range(dataset.GetLayerCount())]
    is_geographic = not path.endswith(".dxf")
    return {
        "layers": [
            {
                "name": layer.GetName(),
                "epsgCode": layer.GetSpatialRef() and layer.GetSpatialRef().GetAuthorityCode(None),
                "features": [describe_feature(feature, is_geographic) for feature in layer],
            }
            for layer in layers
            if layer.GetName() != "track_points"
        ],
        "warnings": warnings,
    }


def describe_polyline(polyline):
    vertices = list(polyline.vertices())
    return {"layer": polyline.dxf.layer, "isClosed": polyline.closed, "areaM2": ezdxf.math.area(vertices)}


def read_with_ezdxf(path):
    # readfile refuses a malformed structure that recover would repair; recover also decodes \U+XXXX.
    strict_auditor = ezdxf.readfile(path).audit()
    drawing, recovery_auditor = recover.readfile(path)
    auditors = [strict_auditor, recovery_auditor]
    model_space = drawing.modelspace()
    return {
        "findings": [entry.message for auditor in auditors for entry in auditor.errors + auditor.fixes],
        "units": ezdxf.units.decode(drawing.units),
        "customProperties": dict(drawing.header.custom_vars),
        "polylines": [describe_polyline(polyline) for polyline in model_space.query("LWPOLYLINE")],
        "labels": [text.plain_text() for text in model_space.query('MTEXT[layer=="LABELS"]')],
    }


READERS = {"gdal": read_with_gdal, "ezdxf": read_with_ezdxf}

if __name__ == "__main__":
    print(json.dumps(READERS[sys.argv[1]](sys.argv[2])))
