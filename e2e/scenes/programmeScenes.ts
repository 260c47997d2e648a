import { demoTitles, loadDemoAudits } from "./sceneData";
import type { Walkthrough } from "./walkthrough";

const walkThroughProgramme: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { insights, actions } = text;
  await loadDemoAudits(company);
  await app.signIn(company.planner);
  await app.openTab("Insights");
  await showScene("insights", insights.scores.title);

  const lastChart = app.getControl("heading", insights.overdue.title);
  await lastChart.evaluate((element) => element.scrollIntoView());
  await showScene("insights-scrolled", lastChart);

  await app.pressButton(`{{count}} ${insights.overdue.title}`);
  await showScene("insight-list", "Replace printed instructions");

  await app.goBack();
  await app.openTab("Actions");
  await showScene("actions", "Replace printed instructions");

  await app.pressRow("Replace printed instructions");
  await showScene("action", actions.detail.response);

  await app.pressButton(actions.form.change);
  await showScene(
    "action-reassign",
    app.getControl("dialog", actions.form.change),
  );

  await app.closeDialog();
  await app.goBack();
  await app.chooseOption(`${actions.list.filters.toVerify} {{count}}`);
  await app.pressRow("Send a monthly list");
  await app.pressButton(actions.steps.verify);
  await showScene("action-verify", actions.steps.verifyMessage);

  await app.closeDialog();
  await app.goBack();
  await app.chooseOption(`${actions.list.filters.finished} {{count}}`);
  await app.pressRow("Fit a new hinge");
  await showScene("action-verified", actions.detail.locked);

  await app.goBack();
  await app.openTab("AuditPlan");
  await app.pressRow(demoTitles.inProgress);
  await app.pressButton(text.common.findings);
  await app.pressRow(actions.add);
  await showScene("action-form", actions.form.dueDate);
};

export const programmeWalkthroughs = { programme: walkThroughProgramme };
