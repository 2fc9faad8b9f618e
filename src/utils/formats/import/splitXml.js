import { AppError } from "../../AppError";

const BATCH_LENGTH = 32 * 1024;
const MAX_DEPTH = 256;
// An element that is read with its content cannot be cut into batches.
const MAX_CONTENT_MARKUP_COUNT = 20_000;

// Matches at every "<": the start of a comment, CDATA section or declaration, a whole tag, or the character alone.
const MARKUP_PATTERN =
  /<(?:(!--|!\[CDATA\[|[!?])|(\/?)([^\s<>/]+)(?=[\s/>])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>)?/g;
const SECTION_TERMINATORS = { "!--": "-->", "![CDATA[": "]]>", "?": "?>", "!": ">" };

/** The element becomes a node of the tree, and its children are read by their own rules. */
export const GROUP = { kind: "group" };
/** The element's tags are left out, so its children count as its parent's. */
export const WRAPPER = { kind: "wrapper" };
const UNUSED = { kind: "unused" };

/** `readElement` gets the element with its content. With `tagPattern`, only a start tag that matches it is kept. */
export function createContentRule(readElement, tagPattern) {
  return { kind: "content", readElement, tagPattern };
}

/** `readElement` gets the element without its content. */
export function createAttributeRule(readElement) {
  return { kind: "attributes", readElement };
}

/** The element's value is its trimmed text. */
export const TEXT = createContentRule((element) => element.textContent.trim());

function createSyntaxError(problem, offset) {
  return new AppError("invalid_format", `XML has ${problem} at offset ${offset}`);
}

function findSectionEnd(text, sectionStart, offset) {
  const terminator = SECTION_TERMINATORS[sectionStart];
  const index = text.indexOf(terminator, offset);
  if (index === -1) {
    throw createSyntaxError(`a "<${sectionStart}" without "${terminator}"`, offset);
  }
  return index + terminator.length;
}

/**
 * Cuts `text` into small documents for xmldom, which needs many times a document's size in memory. They hold only the
 * elements that have a rule in `rules`, a Map keyed by local name, without prefixes. Yields `{ xml, reopenedDepth,
 * endOffset }`; the root of `xml` starts with the `reopenedDepth` nested groups that the previous batch left open.
 */
export function* splitXml(text, rules) {
  const pattern = new RegExp(MARKUP_PATTERN);
  const openTagNames = [];
  const openGroupNames = [];
  // The rules of the open elements, down to the first whose children have no rules of their own.
  const openRules = [];
  let isInsideLeaf = false;
  let leafStartOffset = 0;
  let contentMarkupCount = 0;
  let xml = "";
  let reopenedDepth = 0;
  let batchStartOffset = 0;

  function openElement(tag, tagName, offset) {
    const localName = tagName.slice(tagName.indexOf(":") + 1);
    const namedRule = rules.get(localName) ?? UNUSED;
    const rule = namedRule.tagPattern?.test(tag) === false ? UNUSED : namedRule;
    openRules.push(rule);
    isInsideLeaf = rule !== GROUP && rule !== WRAPPER;
    if (rule === GROUP) {
      openGroupNames.push(localName);
      xml += `<${localName}>`;
    } else if (rule.kind === "attributes") {
      xml += `<${localName}${tag.slice(tagName.length + 1, tag.endsWith("/>") ? -2 : -1)}/>`;
    } else if (rule.kind === "content") {
      leafStartOffset = offset;
      contentMarkupCount = 0;
    }
  }

  function closeElement(tagName, startOffset, endOffset) {
    const rule = openRules.pop();
    isInsideLeaf = false;
    if (rule === GROUP) {
      xml += `</${openGroupNames.pop()}>`;
    } else if (rule.kind === "content") {
      const localName = tagName.slice(tagName.indexOf(":") + 1);
      const isEmptyTag = startOffset === leafStartOffset;
      const body = text.slice(leafStartOffset + tagName.length + 1, isEmptyTag ? endOffset : startOffset);
      xml += isEmptyTag ? `<${localName}${body}` : `<${localName}${body}</${localName}>`;
    }
  }

  function finishBatch(endOffset) {
    const endTags = openGroupNames.reduce((tags, name) => `</${name}>${tags}`, "");
    const batch = { xml: `<batch>${xml}${endTags}</batch>`, reopenedDepth, endOffset };
    xml = openGroupNames.map((name) => `<${name}>`).join("");
    reopenedDepth = openGroupNames.length;
    batchStartOffset = endOffset;
    return batch;
  }

  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    // Indexing, because destructuring runs the iterator protocol for each of a million tags.
    const tag = match[0];
    const tagName = match[3];
    const isEndTag = match[2] === "/";
    if (
      isInsideLeaf &&
      openRules[openRules.length - 1].kind === "content" &&
      ++contentMarkupCount > MAX_CONTENT_MARKUP_COUNT
    ) {
      throw createSyntaxError(`more than ${MAX_CONTENT_MARKUP_COUNT} tags in one text`, match.index);
    }
    if (match[1]) {
      pattern.lastIndex = findSectionEnd(text, match[1], pattern.lastIndex);
    } else if (!tagName && !isInsideLeaf) {
      throw createSyntaxError("a malformed tag", match.index);
    } else if (tagName) {
      if (!isEndTag && openTagNames.push(tagName) > MAX_DEPTH) {
        throw createSyntaxError(`more than ${MAX_DEPTH} nested elements`, match.index);
      }
      if (!isEndTag && !isInsideLeaf) {
        openElement(tag, tagName, match.index);
      }
      if (isEndTag || tag.endsWith("/>")) {
        if (openTagNames.pop() !== tagName) {
          throw createSyntaxError(`an unexpected </${tagName}>`, match.index);
        }
        if (openTagNames.length < openRules.length) {
          closeElement(tagName, match.index, pattern.lastIndex);
        }
      }
    }
    if (pattern.lastIndex - batchStartOffset >= BATCH_LENGTH) {
      yield finishBatch(pattern.lastIndex);
    }
  }
  if (openTagNames.length > 0) {
    throw createSyntaxError(`no </${openTagNames.at(-1)}>`, text.length);
  }
  yield finishBatch(text.length);
}
