import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { type RefObject, useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ViewInstance } from "react-native";
import { z } from "zod";

import { showMessage } from "@/common/feedback/messages";
import { useDiscardGuard } from "@/common/hooks/useDiscardGuard";
import { useServices } from "@/common/hooks/useServices";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { addSignature } from "@/database/repositories/signatures";

import type { Report } from "../services/reportModel";

function createSignatureSchema(t: TFunction<["report", "common"]>) {
  const requiredText = z.string().trim().min(1, t("common:required"));
  return z.object({
    operatorName: requiredText,
    operatorRole: requiredText,
    strokes: z.array(z.string()).min(1, t("signing.padEmpty")),
  });
}

type SignatureValues = z.infer<ReturnType<typeof createSignatureSchema>>;

interface SignatureFormController {
  form: UseFormReturn<SignatureValues>;
  isSubmitted: boolean;
  submit: () => Promise<void>;
}

/** The signature attests `report`, which must be the one on screen. */
export function useSignatureForm(
  report: Report,
  inkRef: RefObject<ViewInstance | null>,
): SignatureFormController {
  const { t } = useTranslation(["report", "common"]);
  const { store, media } = useWorkspace();
  const { haptics } = useServices().core;
  const navigation = useAppNavigation();
  const { phase, isSubmitted, submit } = useSingleSubmission();
  const form = useForm<SignatureValues>({
    defaultValues: { operatorName: "", operatorRole: "", strokes: [] },
    resolver: zodResolver(createSignatureSchema(t)),
  });
  const { isDirty } = form.formState;

  useDiscardGuard({
    hasEdits: isDirty,
    phase,
    prompt: {
      title: t("signing.discardTitle"),
      message: t("signing.discardMessage"),
      confirmLabel: t("signing.discard"),
      cancelLabel: t("signing.keep"),
    },
  });
  useEffect(() => {
    // On iOS, a stroke to the right would otherwise compete with swipe-back.
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  async function saveSignature(
    values: SignatureValues,
    ink: ViewInstance,
  ): Promise<void> {
    await addSignature(store, {
      auditId: report.audit.id,
      contentHash: report.contentHash,
      operatorName: values.operatorName,
      operatorRole: values.operatorRole,
      imagePngBase64: await media.platform.images.capturePngBase64(ink),
    });
    haptics.play("success");
    showMessage(t("signing.saved"));
  }

  function submitValues(values: SignatureValues): void {
    const ink = inkRef.current;
    if (ink) submit(() => saveSignature(values, ink));
  }

  return {
    form,
    isSubmitted,
    submit: () =>
      form.handleSubmit(submitValues, () => haptics.play("warning"))(),
  };
}
