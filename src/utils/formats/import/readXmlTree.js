import { AppError } from "../../AppError";
import { parseXml } from "../parseXml";
import { GROUP, splitXml } from "./splitXml";

function appendChildren(group, element, rules, reopenedDepth) {
  for (let child = element.firstChild; child; child = child.nextSibling) {
    const name = child.localName;
    const rule = rules.get(name);
    if (!rule) {
      // xmldom turns a tag that it cannot read into text, which would silently drop a point.
      throw new AppError("invalid_format", `<${group.name}> has a malformed tag: ${child.nodeValue}`);
    }
    if (rule !== GROUP) {
      group.children.push({ name, value: rule.readElement(child) });
    } else if (reopenedDepth > 0 && child === element.firstChild) {
      appendChildren(group.children.at(-1), child, rules, reopenedDepth - 1);
    } else {
      group.children.push({ name, children: [] });
      appendChildren(group.children.at(-1), child, rules, 0);
    }
  }
}

/**
 * Parses `text` batch by batch into a light tree of groups `{ name, children }` and leaves `{ name, value }`, and
 * resolves with the group above the root element. `rules` is described at `splitXml`.
 */
export async function readXmlTree(text, rules, { passCheckpoint, onProgress }) {
  const document = { name: "document", children: [] };
  for (const { xml, reopenedDepth, endOffset } of splitXml(text, rules)) {
    appendChildren(document, parseXml(xml), rules, reopenedDepth);
    onProgress(endOffset / text.length);
    await passCheckpoint();
  }
  return document;
}

export function listNodes(group, name) {
  return group.children.filter((node) => node.name === name);
}

/** Returns the first value that is not empty among the leaves called `name`, or "". */
export function findValue(group, name) {
  return group.children.find((node) => node.name === name && node.value)?.value ?? "";
}
