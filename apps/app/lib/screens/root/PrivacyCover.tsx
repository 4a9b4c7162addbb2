import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BrandMark, Screen } from "../../components";
import { useAppStatus } from "../../platform/useAppStatus";

/** Keeps post out of the app switcher without blocking screenshots. */
export function PrivacyCover(): ReactElement | null {
  if (useAppStatus() === "active") return null;

  return (
    <View testID="privacy-cover" style={StyleSheet.absoluteFill}>
      <Screen edges={[]}>
        <View style={styles.content}>
          <BrandMark size={128} />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
});
