import {
  SEED_ENTRY,
  spawnEntry,
  waitForSuccess,
} from "../../../dev/backend/processes";
import setUpRun from "../../support/globalSetup";
import { getRunSettings } from "../../support/settings";

/** Starts the product with the full seed, and returns its teardown. */
export default async function setUpCatalogue(): Promise<() => Promise<void>> {
  const tearDownRun = await setUpRun();
  try {
    await waitForSuccess(spawnEntry(getRunSettings(), [SEED_ENTRY]));
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
