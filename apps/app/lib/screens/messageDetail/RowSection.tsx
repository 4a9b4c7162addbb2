import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider, SectionHeader } from "../../components";

interface RowSectionProps {
  title: string;
  /** Rows with a leading tile. */
  children: ReactNode;
}

/** A titled card of rows. It renders nothing without rows. */
export function RowSection({
  title,
  children,
}: RowSectionProps): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <View>
      <SectionHeader title={title} />
      <Card>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider inset="tile" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
