import { setMaxListeners } from "node:events";

// Node has these and Hermes does not, so code that needs one must fail here.
const MISSING_MEMBERS: [owner: object, names: string[]][] = [
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Map, ["groupBy"]],
  [Object, ["groupBy"]],
  [
    Intl,
    [
      "DisplayNames",
      "ListFormat",
      "Locale",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
      "supportedValuesOf",
    ],
  ],
  [Intl.DateTimeFormat.prototype, ["formatRange", "formatRangeToParts"]],
];
for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

// Only Node warns when more than ten requests listen to one AbortSignal.
setMaxListeners(0);
