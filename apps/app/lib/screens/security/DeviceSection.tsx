import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  RowSection,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from "../../components";
import { ErrorBanner, isConnectionError } from "../../errors";
import { useUserScope } from "../../session";
import { useDevices } from "../../session/queries";
import { layout, spacing } from "../../theme";
import { DeviceRow } from "./DeviceRow";

export function DeviceSection(): ReactElement {
  const { t } = useTranslation("settings");
  const { deviceId } = useUserScope();
  const { data: devices, error, refetch } = useDevices();
  const title = t("security.devices");
  const errorBanner = <ErrorBanner error={error} onRetry={refetch} />;

  if (devices) {
    const currentFirst = [
      ...devices.filter(({ id }) => id === deviceId),
      ...devices.filter(({ id }) => id !== deviceId),
    ];
    return (
      <>
        <RowSection leading="icon" title={title}>
          {currentFirst.map((device) => (
            <DeviceRow
              key={device.id}
              device={device}
              isCurrent={device.id === deviceId}
            />
          ))}
        </RowSection>
        {error && !isConnectionError(error) && errorBanner}
      </>
    );
  }
  if (error) {
    return (
      <View>
        <SectionHeader title={title} />
        {errorBanner}
      </View>
    );
  }
  return (
    <RowSection leading="icon" title={title}>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="40%" height={18} />
        <Skeleton width="65%" />
        <Skeleton width="30%" height={20} />
      </SkeletonGroup>
    </RowSection>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, padding: layout.rowPadding },
});
