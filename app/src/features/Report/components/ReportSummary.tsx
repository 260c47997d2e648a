import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { DetailRow } from "@/common/components/DetailRow";
import { Panes } from "@/common/components/Panes";
import { Row } from "@/common/components/Stack";
import { StatisticsCard } from "@/common/components/StatisticsCard";
import { Text } from "@/common/components/Text";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";

import { useTextContext } from "../hooks/useTextContext";
import type { Report } from "../services/reportModel";
import {
  listBackground,
  listFacts,
  listReopenings,
} from "../services/reportText";
import { CloseCard } from "./CloseCard";
import { ClosingNotice } from "./ClosingNotice";
import { SignaturesCard } from "./SignaturesCard";
import { TextBlock } from "./TextBlock";

export const ReportSummary = memo(function ReportSummary({
  report,
}: {
  report: Report;
}): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { isWide } = useTheme();
  const navigation = useAppNavigation();
  const { audit } = report;

  const renderEditButton = (accessibilityLabel: string) =>
    audit.isEditable && (
      <Button
        variant="text"
        label={t("common:edit")}
        accessibilityLabel={accessibilityLabel}
        onPress={() =>
          navigation.navigate("ReportDetails", { auditId: audit.id })
        }
      />
    );
  const closeCard = audit.isEditable && <CloseCard report={report} />;

  const main = (
    <>
      <StatisticsCard statistics={audit} findingCount={audit.findingCount} />
      <Card
        title={t("fields.conclusion")}
        action={renderEditButton(t("editor.editConclusion"))}
      >
        {report.closeCheck.isConclusionMissing ? (
          <Text tone="muted">{t("noConclusion")}</Text>
        ) : (
          <Text>{audit.conclusion}</Text>
        )}
        {audit.disagreements.trim() !== "" && (
          <TextBlock
            label={t("fields.disagreements")}
            value={audit.disagreements}
          />
        )}
      </Card>
      <Card
        title={t("details")}
        action={renderEditButton(t("editor.editDetails"))}
        style={styles.fill}
      >
        <Row wrap gap={14} align="flex-start">
          {listFacts(report, context).map((fact) => (
            <View key={fact.label} style={styles.fact}>
              <DetailRow {...fact} />
            </View>
          ))}
        </Row>
        {[
          ...listBackground(report, context),
          ...listReopenings(report, context),
        ].map((block, index) => (
          <TextBlock key={index} {...block} />
        ))}
      </Card>
    </>
  );

  return (
    <>
      <ClosingNotice report={report} />
      {!isWide && closeCard}
      <Panes
        main={main}
        side={
          <>
            {isWide && closeCard}
            <SignaturesCard report={report} />
          </>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  fact: { flexBasis: 210, flexGrow: 1 },
});
