import { DOMParser } from "@xmldom/xmldom";
import { noop } from "es-toolkit";
import { AppError } from "../AppError";

// Prefixes that some programs use without declaring them.
const DEFAULT_NAMESPACES = {
  atom: "http://www.w3.org/2005/Atom",
  gx: "http://www.google.com/kml/ext/2.2",
  kml: "http://www.opengis.net/kml/2.2",
  xlink: "http://www.w3.org/1999/xlink",
  xsi: "http://www.w3.org/2001/XMLSchema-instance",
};

/**
 * Returns the root element of `text`, or throws an AppError with the code "invalid_format". Faults that xmldom recovers
 * from, such as a bare "&", are accepted. xmldom expands no declared entity and loads no external one.
 */
export function parseXml(text) {
  const parser = new DOMParser({ locator: false, onError: noop, xmlns: DEFAULT_NAMESPACES });
  try {
    return parser.parseFromString(text.trimStart(), "text/xml").documentElement;
  } catch (error) {
    throw new AppError("invalid_format", `text is not well-formed XML: ${error.message}`, { cause: error });
  }
}

/** Returns the child elements of `parent`, which may be undefined, with any prefix and the optional `localName`. */
export function listChildElements(parent, localName) {
  const elements = [];
  for (let node = parent?.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === node.ELEMENT_NODE && (localName === undefined || node.localName === localName)) {
      elements.push(node);
    }
  }
  return elements;
}

/** Returns the trimmed text of the first child element named `localName`, or "" when there is none. */
export function readChildText(parent, localName) {
  return listChildElements(parent, localName)[0]?.textContent.trim() ?? "";
}
