import { TabStackLayout } from "../../../../lib/navigation/TabStackLayout";

export const unstable_settings = { anchor: "index" };

export default TabStackLayout;
