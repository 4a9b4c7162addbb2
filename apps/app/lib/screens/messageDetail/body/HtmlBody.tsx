import {
  type CustomRendererProps,
  defaultSystemFonts,
  type DomVisitorCallbacks,
  RenderHTML,
  type TBlock,
  TNodeChildrenRenderer,
} from "@native-html/render";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import {
  fontFamilies,
  layout,
  spacing,
  typography,
  useTheme,
} from "../../../theme";
import { parseHttpsUrl } from "../parseHttpsUrl";
import { useOpenLink } from "../useOpenLink";
import { containsTag } from "./htmlNodes";
import { createTagStyles } from "./htmlStyles";
import { HtmlTable } from "./HtmlTable";
import { SelectableText } from "./SelectableText";

/** A link inside `SelectableText` cannot be tapped on iOS. */
function HtmlParagraph({
  TDefaultRenderer,
  ...props
}: CustomRendererProps<TBlock>): ReactElement {
  const { tnode } = props;
  const isPlainText =
    tnode.children.every(({ type }) => type !== "block") &&
    !containsTag(tnode, "a");
  if (!isPlainText) return <TDefaultRenderer {...props} />;
  return (
    <TDefaultRenderer {...props}>
      <SelectableText>
        <TNodeChildrenRenderer tnode={tnode} />
      </SelectableText>
    </TDefaultRenderer>
  );
}

const RENDERERS = { p: HtmlParagraph, table: HtmlTable };
const FONTS = [...defaultSystemFonts, ...Object.values(fontFamilies)];
const TEXT_PROPS = { selectable: true };
/** The only tag that makes the library send a request. */
const IGNORED_TAGS = ["img"];

const DOM_VISITORS: DomVisitorCallbacks = {
  onElement(element) {
    if (element.name === "a" && !parseHttpsUrl(element.attribs.href ?? "")) {
      element.name = "span";
    }
  },
};

export const HtmlBody = memo(function HtmlBody({
  html,
}: {
  html: string;
}): ReactElement {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const source = useMemo(() => ({ html }), [html]);
  const themeProps = useMemo(
    () => ({
      baseStyle: { ...typography.letter, color: colors.text },
      tagsStyles: createTagStyles(colors),
    }),
    [colors],
  );
  const renderersProps = useMemo(
    () => ({ a: { onPress: (_event: unknown, url: string) => openLink(url) } }),
    [openLink],
  );

  return (
    <View style={styles.body}>
      <RenderHTML
        {...themeProps}
        source={source}
        // The library needs the width only to scale images.
        contentWidth={layout.maxColumnWidth}
        enableCSSInlineProcessing={false}
        ignoredDomTags={IGNORED_TAGS}
        domVisitors={DOM_VISITORS}
        systemFonts={FONTS}
        defaultTextProps={TEXT_PROPS}
        renderers={RENDERERS}
        renderersProps={renderersProps}
      />
    </View>
  );
});

// Offsets half of the last block's margin, which text outside a block does not have.
const styles = StyleSheet.create({ body: { marginBottom: -spacing.sm } });
