import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  HeaderBar,
  ListRow,
  RowSection,
  ScreenTitle,
  ScrollScreen,
} from "../../components";
import { useFormatter } from "../../i18n";
import { OfflineBanner } from "../../query";
import { useLatestUser } from "../../session/queries";
import { returnToSettings } from "../settings/returnToSettings";
import { DeviceSection } from "./DeviceSection";
import { LostDeviceSection } from "./LostDeviceSection";

export function SecurityScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { formatDateTime } = useFormatter();
  const { lastLoginAt, eidMethod } = useLatestUser();

  return (
    <ScrollScreen header={<HeaderBar onBack={returnToSettings} />}>
      <ScreenTitle>{t("security.title")}</ScreenTitle>
      <OfflineBanner message={t("security.offline")} />
      <RowSection leading="icon" title={t("security.signIn")}>
        <ListRow
          icon="time-outline"
          title={t("security.lastSignIn")}
          value={formatDateTime(lastLoginAt)}
        />
        <ListRow
          icon="id-card-outline"
          title={t("security.method")}
          value={t(`security.methods.${eidMethod}`)}
        />
      </RowSection>
      <DeviceSection />
      <LostDeviceSection />
    </ScrollScreen>
  );
}
