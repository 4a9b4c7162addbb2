import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { useTheme } from "../theme";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the native `Switch` only shows the state. */
export function ToggleRow({
  value,
  onValueChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.primary, false: colors.outline }}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
