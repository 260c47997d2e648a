import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      isRounded
      icon="magnify"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close"
            label={t("clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}
