import { registerApp } from "../apps/app/lib/registerApp";
import { createBrowserServices } from "./services/browser/createBrowserServices";

void createBrowserServices().then(({ services, controls }) => {
  window.kuvertDev = controls;
  registerApp(services);
});
