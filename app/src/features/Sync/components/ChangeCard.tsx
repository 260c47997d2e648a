import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AnswerSummary } from "@/common/components/AnswerSummary";
import { SeverityBadge } from "@/common/components/Badge";
import { SignatureImage } from "@/common/components/SignatureImage";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useFormatter } from "@/common/hooks/useFormatter";
import type { Change } from "@/domain/records";

import { describeChange } from "../services/describeChange";
import { ChecklistButton } from "./ChecklistButton";
import { MediaPreview } from "./MediaPreview";
import { QueueCard, type QueueCardProps } from "./QueueCard";

interface ChangeCardProps extends Pick<
  QueueCardProps,
  "caption" | "problem" | "actions"
> {
  change: Change;
  isRejected?: boolean;
}

export function ChangeCard({
  change,
  isRejected = false,
  ...cardProps
}: ChangeCardProps): ReactNode {
  const { t } = useTranslation("sync");
  const { formatDate } = useFormatter();
  const { icon, title, lines } = describeChange(change, { t, formatDate });
  const upsert = change.op === "upsert" ? change : null;
  return (
    <QueueCard
      {...cardProps}
      icon={icon}
      title={title}
      location={"questionId" in change.payload ? change.payload : null}
    >
      {upsert?.entity === "answer" && <AnswerSummary answer={upsert.payload} />}
      {upsert?.entity === "finding" && (
        <Row>
          <SeverityBadge severity={upsert.payload.severity} />
        </Row>
      )}
      {upsert?.entity === "evidence" && upsert.payload.file && (
        <MediaPreview key={upsert.entityId} payload={upsert.payload} />
      )}
      {upsert?.entity === "signature" && (
        <SignatureImage signature={upsert.payload} />
      )}
      {lines.map((line, index) => (
        <Text key={index} selectable>
          {line}
        </Text>
      ))}
      {upsert?.entity === "template" && (
        <ChecklistButton
          key={upsert.id}
          change={upsert}
          isRejected={isRejected}
        />
      )}
    </QueueCard>
  );
}
