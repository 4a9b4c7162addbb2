import type { ReactElement } from "react";

import { IconTile, type IconTileProps } from "./IconTile";

const SECTOR_TILES = {
  municipality: { icon: "business-outline", tone: "primary" },
  health: { icon: "medkit-outline", tone: "teal" },
  tax: { icon: "calculator-outline", tone: "success" },
  justice: { icon: "library-outline", tone: "violet" },
  benefits: { icon: "wallet-outline", tone: "warning" },
  education: { icon: "school-outline", tone: "violet" },
  other: { icon: "shield-outline", tone: "primary" },
} satisfies Record<string, IconTileProps>;

interface SectorTileProps {
  sector: keyof typeof SECTOR_TILES | null | undefined;
}

export function SectorTile({ sector }: SectorTileProps): ReactElement {
  // A person or a business has no sector, and must not get an authority's shield.
  if (!sector) return <IconTile icon="paper-plane-outline" tone="neutral" />;
  return <IconTile {...SECTOR_TILES[sector]} />;
}
