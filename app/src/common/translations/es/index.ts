import { actions } from "./actions";
import { audits } from "./audits";
import { auth } from "./auth";
import { common } from "./common";
import { errors } from "./errors";
import { evidence } from "./evidence";
import { findings } from "./findings";
import { history } from "./history";
import { insights } from "./insights";
import { questions } from "./questions";
import { report } from "./report";
import { settings } from "./settings";
import { sync } from "./sync";
import { team } from "./team";
import { templates } from "./templates";

export const spanish = {
  actions,
  audits,
  auth,
  common,
  errors,
  evidence,
  findings,
  history,
  insights,
  questions,
  report,
  settings,
  sync,
  team,
  templates,
};
