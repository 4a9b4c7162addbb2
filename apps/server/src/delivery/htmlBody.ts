import { compile } from "html-to-text";
import sanitizeHtml from "sanitize-html";

import { DELIVERY_LIMITS } from "./limits.js";

const HEADING_TAGS = ["h1", "h2", "h3", "h4", "h5", "h6"];

// No images, styles or frames: a request for one would tell that the letter was read.
const SANITIZER_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    ...HEADING_TAGS,
    ...["p", "div", "br", "hr", "blockquote", "pre", "address"],
    ...["a", "b", "strong", "i", "em", "u", "s", "del", "sub", "sup", "code"],
    ...["ul", "ol", "li", "dl", "dt", "dd"],
    ...["table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td"],
  ],
  allowedAttributes: {
    a: ["href"],
    ol: ["start"],
    td: ["colspan", "rowspan"],
    th: ["colspan", "rowspan"],
  },
  allowedSchemes: ["https", "mailto", "tel"],
  nonTextTags: [
    "script",
    "style",
    "title",
    "template",
    "textarea",
    "option",
    "xmp",
  ],
  nestingLimit: DELIVERY_LIMITS.maxDepth,
  transformTags: {
    // The scheme list alone would let a relative link through.
    a: (tagName, { href = "" }) => ({
      tagName: /^(https:\/\/|mailto:|tel:)/i.test(href.trim())
        ? tagName
        : "span",
      attribs: { href: href.trim() },
    }),
    ...Object.fromEntries(
      ["header", "footer", "section", "article", "main", "aside", "center"].map(
        (tagName) => [tagName, "div"],
      ),
    ),
  },
};

const convertToText = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { hideLinkHrefIfSameAsText: true } },
    { selector: "table", format: "block" },
    {
      selector: "tr",
      format: "block",
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    },
    ...["td", "th"].map((selector) => ({
      selector,
      format: "inlineSurround",
      options: { suffix: " " },
    })),
    ...HEADING_TAGS.map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

class ElementLimitError extends Error {}

/** Returns null for a document with so many elements that parsing it would block requests. */
export function convertHtml(
  source: string,
): { html: string; text: string } | null {
  let elementCount = 0;
  const onOpenTag = (): void => {
    if (++elementCount > DELIVERY_LIMITS.htmlMaxElementCount) {
      throw new ElementLimitError();
    }
  };
  try {
    const html = sanitizeHtml(source, {
      ...SANITIZER_OPTIONS,
      onOpenTag,
    }).trim();
    return { html, text: convertToText(html) };
  } catch (error) {
    if (error instanceof ElementLimitError) return null;
    throw error;
  }
}
