import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ActionLink } from "../../api/generated/schema";
import { Icon, IconTile, ListRow, RowSection } from "../../components";
import { useLinks } from "../../links/useLinks";
import { parseHttpsUrl } from "./parseHttpsUrl";

/** Each link shows its host, so the user knows where a tap leads. */
export function ActionLinks({ links }: { links: ActionLink[] }): ReactElement {
  const { t } = useTranslation("messageDetail");
  const { openUrl } = useLinks();

  return (
    <RowSection leading="tile" title={t("links")}>
      {links.map((link, index) => {
        const url = parseHttpsUrl(link.url);
        return (
          url && (
            <ListRow
              key={index}
              role="link"
              leading={<IconTile icon="globe-outline" />}
              trailing={<Icon name="open-outline" size={18} />}
              title={link.label}
              subtitle={url.host}
              onPress={() => openUrl(url.href)}
            />
          )
        );
      })}
    </RowSection>
  );
}
