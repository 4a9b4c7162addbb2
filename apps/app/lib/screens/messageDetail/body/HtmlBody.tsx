import {
  defaultSystemFonts,
  type DomVisitorCallbacks,
  HTMLContentModel,
  HTMLElementModel,
  RenderHTML,
} from "@native-html/render";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, type TextProps, View } from "react-native";

import { useIsNarrow } from "../../../hooks";
import { useLinks } from "../../../links/useLinks";
import { hyphenateLongWords } from "../../../text/lineBreaks";
import {
  fontFamilies,
  layout,
  spacing,
  typography,
  useTheme,
} from "../../../theme";
import { parseHttpsUrl } from "../parseHttpsUrl";
import { HtmlList } from "./HtmlList";
import { HtmlParagraph } from "./HtmlParagraph";
import { createTagStyles } from "./htmlStyles";
import { HtmlTable } from "./HtmlTable";

const RENDERERS = {
  p: HtmlParagraph,
  ol: HtmlList,
  ul: HtmlList,
  table: HtmlTable,
};
/** The library drops a table's caption by default. */
const ELEMENT_MODELS = {
  caption: HTMLElementModel.fromCustomModel({
    tagName: "caption",
    contentModel: HTMLContentModel.block,
  }),
};
const FONTS = [...defaultSystemFonts, ...Object.values(fontFamilies)];
const TEXT_PROPS: TextProps = { selectable: true };
const NARROW_TEXT_PROPS: TextProps = {
  ...TEXT_PROPS,
  android_hyphenationFrequency: "normal",
};
/** The only tag that makes the library send a request. */
const IGNORED_TAGS = ["img"];

const DOM_VISITORS: DomVisitorCallbacks = {
  onElement(element) {
    if (element.name === "a" && !parseHttpsUrl(element.attribs.href ?? "")) {
      element.name = "span";
    }
  },
};

const NARROW_DOM_VISITORS: DomVisitorCallbacks = {
  ...DOM_VISITORS,
  onText(text) {
    text.data = hyphenateLongWords(text.data, typography.letter.fontSize);
  },
};

export const HtmlBody = memo(function HtmlBody({
  html,
}: {
  html: string;
}): ReactElement {
  const { colors } = useTheme();
  const { openUrl } = useLinks();
  const isNarrow = useIsNarrow();
  const source = useMemo(() => ({ html }), [html]);
  const themeProps = useMemo(
    () => ({
      baseStyle: { ...typography.letter, color: colors.text },
      tagsStyles: createTagStyles(colors),
    }),
    [colors],
  );
  const renderersProps = useMemo(
    () => ({ a: { onPress: (_event: unknown, url: string) => openUrl(url) } }),
    [openUrl],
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
        domVisitors={isNarrow ? NARROW_DOM_VISITORS : DOM_VISITORS}
        systemFonts={FONTS}
        defaultTextProps={isNarrow ? NARROW_TEXT_PROPS : TEXT_PROPS}
        customHTMLElementModels={ELEMENT_MODELS}
        renderers={RENDERERS}
        renderersProps={renderersProps}
      />
    </View>
  );
});

// Offsets most of the last block's margin.
const styles = StyleSheet.create({ body: { marginBottom: -spacing.sm } });
