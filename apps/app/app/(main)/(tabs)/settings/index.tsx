export { SettingsScreen as default } from "../../../../lib/screens/settings/SettingsScreen";
