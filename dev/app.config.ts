import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Kuvert",
  slug: "kuvert-preview",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
};

export default config;
