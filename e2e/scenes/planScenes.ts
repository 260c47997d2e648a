import { createFinding, planAudit, saveAnswers, viewports } from "../support";
import { holdRequests } from "./holdRequests";
import { demoTitles, loadDemoAudits } from "./sceneData";
import type { Walkthrough } from "./walkthrough";

const walkThroughEmptyCompany: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { audits, templates } = text;
  const { page } = device;
  const syncUrl = /\/sync(\?|$)/;
  const failRequests = await holdRequests(page, syncUrl);
  await app.submitSignIn(company.planner);
  await showScene("plan-loading", text.sync.lastSync.never);

  failRequests();
  await showScene("plan-not-downloaded", audits.plan.notDownloadedTitle);

  await page.unroute(syncUrl);
  await app.pressButton(text.sync.button.label);
  await showScene("plan-empty", audits.plan.emptyTitle);

  await app.pressButton(audits.createAudit);
  await showScene("audit-form-empty-company", audits.form.noTemplates);

  await app.goBack();
  await app.openTab("Actions");
  await showScene("actions-empty", text.actions.list.emptyTitle);

  await app.openTab("Insights");
  await showScene("insights-empty", text.insights.emptyTitle);

  await app.openTab("Templates");
  await showScene("templates-empty", templates.empty.title);

  await page.setViewportSize(viewports.tabletPortrait);
  await app.pressButton(templates.systems.title);
  await showScene("systems-empty", templates.systems.emptyTitle);
};

const walkThroughPlan: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { plan, form, detail, createAudit } = text.audits;
  await loadDemoAudits(company);
  await app.signIn(company.planner);
  await showScene("plan", demoTitles.completed);

  await app.fillField(plan.search, "Laboratory");
  await showScene("plan-no-match", plan.noMatchTitle);

  await app.pressButton(plan.showAll);
  await app.pressButton(createAudit);
  await showScene("audit-form", form.startDate);

  await app.pressRow(`${form.startDate}:`);
  await showScene("date-picker", app.page.getByRole("dialog"));

  await app.closeDialog();
  await app.pressRow(`${form.template}:`);
  await showScene("audit-form-checklists", form.templateSummary_other);

  await app.closeDialog();
  await app.pressButton(form.schedule);
  await showScene("audit-form-invalid", text.common.required);

  await app.goBack();
  await app.pressRow(demoTitles.inProgress);
  await showScene("audit-detail", detail.findingsSoFar);

  await app.pressButton(text.common.findings);
  await showScene("findings", text.findings.addGeneral);

  await app.goBack();
  await app.goBack();
  await app.pressRow(demoTitles.completed);
  await showScene("audit-detail-completed", detail.completedNotice);

  await app.goBack();
  await app.pressRow(demoTitles.planned);
  await showScene("audit-detail-planned", detail.start);

  await app.pressButton(text.common.moreActions);
  await showScene("audit-menu", detail.scheduleAgain);

  await app.pressMenuItem(detail.cancel);
  await showScene("audit-cancel", detail.cancelTitle);

  await app.closeDialog();
  await app.pressButton(detail.history);
  await showScene("history-empty", text.history.emptyTitle);

  await app.goBack();
  await app.pressButton(text.common.findings);
  await showScene("findings-empty", text.findings.emptyTitle);
};

const walkThroughLongText: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const sentence =
    "Responsibilities for the verification of outsourced heat treatment are assigned, communicated and understood on every shift. ";
  const audit = await planAudit(company, {
    title:
      "Integrated surveillance audit of outsourced heat treatment, surface finishing and final inspection",
    site: "North plant, building 12, precision machining and electroplating workshops",
    template: {
      name: "Control of externally provided processes, products and services (group standard)",
      sections: [
        {
          title:
            "Type and extent of the control of externally provided processes",
          questions: [
            {
              text: sentence.repeat(2),
              guidance: sentence.repeat(8),
              clause: "8.4.1, 8.4.2 a) to d), 8.4.3",
              maxScore: 10,
            },
            { text: sentence },
          ],
        },
      ],
    },
  });
  await saveAnswers(company.planner, audit, [
    { questionNumber: 1, result: "negative", note: sentence.repeat(3) },
  ]);
  await createFinding(company.planner, audit, {
    questionNumber: 1,
    severity: "observation",
    description: sentence.repeat(5),
  });
  await app.signIn(company.planner);
  await showScene("long-text-plan", audit.title);

  await app.pressRow(audit.title);
  await showScene("long-text-audit-detail", text.audits.detail.sections);

  await app.pressButton(text.audits.detail.resume);
  await app.pressButton(text.questions.previous);
  await showScene("long-text-question", text.questions.showGuidance);

  await app.pressButton(`${text.common.findings} {{count}}`);
  await showScene("long-text-findings", text.findings.addGeneral);

  await app.goBack();
  await app.goBack();
  await app.pressButton(text.audits.detail.report);
  await showScene("long-text-report", text.report.check.title);
};

export const planWalkthroughs = {
  "empty company": walkThroughEmptyCompany,
  plan: walkThroughPlan,
  "long text": walkThroughLongText,
};
