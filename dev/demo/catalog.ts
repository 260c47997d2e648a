import design from "./checklists/design.json";
import emissions from "./checklists/emissions.json";
import production from "./checklists/production.json";
import purchasing from "./checklists/purchasing.json";
import safety from "./checklists/safety.json";
import waste from "./checklists/waste.json";

export const standards = {
  quality: { systemName: "Quality · ISO 9001", criteria: "ISO 9001:2015" },
  environment: {
    systemName: "Environment · ISO 14001",
    criteria: "ISO 14001:2015",
  },
  safety: {
    systemName: "Health and safety · ISO 45001",
    criteria: "ISO 45001:2018",
  },
};

export const checklists = {
  production: { category: "quality", draft: production },
  purchasing: { category: "quality", draft: purchasing },
  design: { category: "quality", draft: design },
  waste: { category: "environment", draft: waste },
  emissions: { category: "environment", draft: emissions },
  safety: { category: "safety", draft: safety },
} as const;

export type ChecklistKey = keyof typeof checklists;
