import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider, SectionHeader } from "../../components";

interface SettingsSectionProps {
  title: string;
  /** Rows with a leading icon. */
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider inset="icon" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
