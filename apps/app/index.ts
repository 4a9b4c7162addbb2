import { createNativeServices } from "./lib/platform/native/createNativeServices";
import { registerApp } from "./lib/registerApp";

registerApp(createNativeServices());
