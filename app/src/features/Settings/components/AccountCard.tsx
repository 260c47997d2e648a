import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/common/components/Avatar";
import { Card } from "@/common/components/Card";
import { ListRow } from "@/common/components/ListRow";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";

import { ProfileDialog } from "./ProfileDialog";

export function AccountCard(): ReactNode {
  const { t } = useTranslation(["settings", "auth"]);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { user } = useWorkspace();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card isFlush>
      <Row gap={16} style={styles.identity}>
        <Avatar name={user.displayName} size={64} />
        <Column fill gap={2}>
          <Text role="heading" variant="title">
            {user.displayName}
          </Text>
          <Text tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </Column>
      </Row>
      <ListRow
        icon="account-edit-outline"
        title={t("account.editProfile")}
        hasDivider
        onPress={() => setIsEditing(true)}
      />
      <ListRow
        icon="lock-outline"
        title={t("auth:passwordChange.title")}
        hasDivider
        onPress={() => navigation.navigate("ChangePassword")}
      />
      {isEditing && (
        <ProfileDialog user={user} onDismiss={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  identity: { padding: isPhone ? 16 : 20 },
}));
