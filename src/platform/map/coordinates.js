export function convertToLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function convertToPoint({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

/** Android throws when a camera lacks `pitch` or `heading`. */
export function convertToNativeCamera({ center, zoom }) {
  return { center: convertToLatLng(center), zoom, pitch: 0, heading: 0 };
}

export function convertToCamera({ center, zoom }) {
  return { center: convertToPoint(center), zoom };
}
