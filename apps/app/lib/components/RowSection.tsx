import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { SectionHeader } from "./SectionHeader";

interface RowSectionProps {
  title?: string;
  /** What the rows start with, which sets where the dividers start. */
  leading: "icon" | "tile";
  children: ReactNode;
}

/** A card of rows with dividers. It renders nothing without rows. */
export function RowSection({
  title,
  leading,
  children,
}: RowSectionProps): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <View>
      {!!title && <SectionHeader title={title} />}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider inset={leading} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
