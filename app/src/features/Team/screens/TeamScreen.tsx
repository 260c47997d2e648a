import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { useIsOnline } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";

import { InvitationsCard } from "../components/InvitationsCard";
import { InviteDialog } from "../components/InviteDialog";
import { MembersCard } from "../components/MembersCard";
import { useTeam } from "../hooks/useTeam";

function TeamContent({ isOnline }: { isOnline: boolean }): ReactNode {
  const { t } = useTranslation("team");
  const team = useTeam();
  if (!isOnline && !team.data) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  return (
    <QueryView query={team}>
      {({ members, invitations }) => (
        <>
          {!isOnline && (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              message={t("offline.message")}
            />
          )}
          <MembersCard members={members} isReadOnly={!isOnline} />
          <InvitationsCard invitations={invitations} isReadOnly={!isOnline} />
        </>
      )}
    </QueryView>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation("team");
  const { company } = useWorkspace();
  const isOnline = useIsOnline();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      title={t("title")}
      eyebrow={company.name}
      maxWidth={READING_MAX_WIDTH}
      actions={
        <Button
          variant="primary"
          icon="account-plus-outline"
          label={t("invite.action")}
          isDisabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <TeamContent isOnline={isOnline} />
      {isInviting && <InviteDialog onDismiss={() => setIsInviting(false)} />}
    </Screen>
  );
}
