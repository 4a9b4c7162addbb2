export { CrashScreen as ErrorBoundary } from "../lib/screens/root/CrashScreen";
export { RootLayout as default } from "../lib/screens/root/RootLayout";
