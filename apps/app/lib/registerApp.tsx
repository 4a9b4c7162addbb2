import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Services } from "./platform/services";
import { ServicesProvider } from "./platform/ServicesProvider";

const routeContext = require.context("../app", true, /\.tsx?$/);

/** Starts the app with the services that the entry point supplies. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  }

  services.splashScreen.preventAutoHide();
  registerRootComponent(App);
}
