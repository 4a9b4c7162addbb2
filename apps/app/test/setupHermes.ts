import { setMaxListeners } from "node:events";

// Node has these and Hermes does not, so code that needs one must fail here.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat"]) {
  Reflect.deleteProperty(Intl, name);
}

// Only Node warns when more than ten requests listen to one AbortSignal.
setMaxListeners(0);
