import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Device } from "../../api/generated/schema";
import { ListRow, Tag } from "../../components";
import { useFormatter } from "../../i18n";
import { spacing } from "../../theme";

interface DeviceRowProps {
  device: Device;
  isCurrent: boolean;
}

export function DeviceRow({ device, isCurrent }: DeviceRowProps): ReactElement {
  const { t } = useTranslation("settings");
  const { formatDateTime } = useFormatter();
  const { name, formFactor, blocked, lastUsedAt } = device;

  return (
    <ListRow
      icon={
        formFactor === "tablet"
          ? "tablet-portrait-outline"
          : "phone-portrait-outline"
      }
      title={name}
      subtitle={t("security.lastUsed", { date: formatDateTime(lastUsedAt) })}
    >
      {(blocked || isCurrent) && (
        <View style={styles.tag}>
          <Tag
            label={blocked ? t("security.blocked") : t("security.thisDevice")}
            tone={blocked ? "danger" : "success"}
            icon={blocked ? "lock-closed-outline" : "checkmark"}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ tag: { marginTop: spacing.xs } });
