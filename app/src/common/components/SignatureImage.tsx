import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createStyleHook } from "@/common/theme/createStyleHook";
import { lightPalette } from "@/common/theme/palettes";
import { radii } from "@/common/theme/tokens";
import type { Signature } from "@/domain/records";

interface SignatureImageProps {
  signature: Pick<Signature, "operatorName" | "imagePngBase64">;
}

export function SignatureImage({
  signature: { operatorName, imagePngBase64 },
}: SignatureImageProps): ReactNode {
  const { t } = useTranslation("report");
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t("signatures.image", { name: operatorName })}
      source={{ uri: `data:image/png;base64,${imagePngBase64}` }}
      // A disk cache would hold an unencrypted copy.
      cachePolicy="memory"
      contentFit="contain"
      style={styles.image}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  image: {
    backgroundColor: lightPalette.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1,
    height: 104,
    maxWidth: 420,
    width: "100%",
  },
}));
