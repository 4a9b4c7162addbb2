import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FolderScreen } from "../../../../lib/screens/folders/FolderScreen";

export default function FolderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FolderScreen reference={id} />;
}
