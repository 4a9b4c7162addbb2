// Imported first, so that the testing library's hooks belong to no single group.
import "./testApp";

import { readdirSync } from "node:fs";
import { basename, join } from "node:path";

// Jest loads the app anew for each test file, which takes as long as twenty
// tests. So the files in flows/ run here, each as a group of its own name:
// npx jest flows -t "^compose"
for (const fileName of readdirSync(join(__dirname, "flows"))) {
  describe(basename(fileName, ".test.tsx"), () => {
    jest.requireActual(`./flows/${fileName}`);
  });
}
