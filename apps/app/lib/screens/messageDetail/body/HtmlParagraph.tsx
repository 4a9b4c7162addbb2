import {
  type CustomRendererProps,
  type TBlock,
  TNodeChildrenRenderer,
} from "@native-html/render";
import type { ReactElement } from "react";

import { containsTag } from "./htmlNodes";
import { SelectableText } from "./SelectableText";

/** These bring their own spacing, so their last paragraph needs no margin. */
const SPACED_PARENT_TAGS = ["td", "th", "li", "blockquote"];

export function HtmlParagraph({
  TDefaultRenderer,
  ...props
}: CustomRendererProps<TBlock>): ReactElement {
  const { tnode } = props;
  const isLastInSpacedParent =
    SPACED_PARENT_TAGS.includes(tnode.parent?.tagName ?? "") &&
    tnode.parent?.children.at(-1) === tnode;
  const style = isLastInSpacedParent
    ? { ...props.style, marginBottom: 0 }
    : props.style;
  // A link inside `SelectableText` cannot be tapped on iOS.
  const isPlainText =
    tnode.children.every(({ type }) => type !== "block") &&
    !containsTag(tnode, "a");
  const content = <TNodeChildrenRenderer tnode={tnode} />;

  return (
    <TDefaultRenderer {...props} style={style}>
      {isPlainText ? <SelectableText>{content}</SelectableText> : content}
    </TDefaultRenderer>
  );
}
