import { accountWalkthroughs } from "./accountScenes";
import { evidenceWalkthroughs } from "./evidenceScenes";
import { planWalkthroughs } from "./planScenes";
import { programmeWalkthroughs } from "./programmeScenes";
import { questionWalkthroughs } from "./questionScenes";
import { reportWalkthroughs } from "./reportScenes";
import { syncWalkthroughs } from "./syncScenes";
import { templateWalkthroughs } from "./templateScenes";

/** Together these visit every screen, and its main dialogs and states. */
export const walkthroughs = {
  ...accountWalkthroughs,
  ...planWalkthroughs,
  ...questionWalkthroughs,
  ...evidenceWalkthroughs,
  ...syncWalkthroughs,
  ...reportWalkthroughs,
  ...programmeWalkthroughs,
  ...templateWalkthroughs,
};

export { waitForStableLayout } from "./waitForStableLayout";
export { declareWalkthroughTests } from "./walkthrough";
