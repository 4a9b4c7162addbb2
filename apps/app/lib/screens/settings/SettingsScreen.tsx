import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Avatar,
  Card,
  ListRow,
  RowSection,
  ScreenTitle,
  ScrollScreen,
  Text,
} from "../../components";
import { useServices } from "../../platform/ServicesProvider";
import { useCurrentUser } from "../../session";
import { useOpenSupport } from "../../support/supportContext";
import { spacing } from "../../theme";
import { LanguageRow } from "./LanguageRow";
import { LockSection } from "./LockSection";
import { NotificationSection } from "./NotificationSection";
import { NotificationStatusBanner } from "./NotificationStatusBanner";
import { SignOutRow } from "./SignOutRow";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "session"]);
  const { settings } = useServices();
  const user = useCurrentUser();
  const openSupport = useOpenSupport();

  return (
    <ScrollScreen contentStyle={styles.content}>
      <ScreenTitle>{t("title")}</ScreenTitle>
      <Card>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={t(`signedInWith.${user.eidMethod}`)}
        />
      </Card>
      <NotificationStatusBanner />
      <NotificationSection />
      <LockSection />
      <RowSection leading="icon" title={t("sections.general")}>
        <LanguageRow />
        <ListRow
          chevron
          icon="call-outline"
          title={t("session:support.contact")}
          onPress={() => openSupport()}
        />
      </RowSection>
      <Card>
        <SignOutRow />
      </Card>
      <Text selectable variant="caption" color="textSecondary" align="center">
        {t("version", { version: settings.appVersion })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xl } });
