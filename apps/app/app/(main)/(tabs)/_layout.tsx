export { TabsLayout as default } from "../../../lib/screens/main/TabsLayout";
