import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ToneName } from "@/common/theme/palettes";

import { Dialog } from "./Dialog";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Column } from "./Stack";

export interface MenuItem {
  title: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  tone?: ToneName;
}

interface OverflowMenuProps {
  /** Names the subject of the actions. */
  title: string;
  /** `false` entries are left out. */
  items: (MenuItem | false)[];
  label?: string;
  isOutlined?: boolean;
}

export function OverflowMenu({
  title,
  items,
  label,
  isOutlined,
}: OverflowMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter((item) => item !== false);
  if (visibleItems.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t("moreActions")}
        isOutlined={isOutlined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          isFlush
          maxWidth={420}
          onDismiss={() => setIsOpen(false)}
        >
          <Column role="menu">
            {visibleItems.map((item) => (
              <ListRow
                key={item.title}
                {...item}
                role="menuitem"
                hasDivider
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}
