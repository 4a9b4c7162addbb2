import { MainLayout } from "../../lib/screens/main/MainLayout";

// A deep link to a message still gets the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default MainLayout;
