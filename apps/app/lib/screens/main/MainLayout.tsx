import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useAttachmentCleanup } from "../../attachments/useAttachmentCleanup";
import { DraftSync } from "../../drafts/DraftSync";
import { RevokedAccessDialog } from "../../mailboxes/RevokedAccessDialog";
import { usePendingChangeDelivery } from "../../messages/usePendingChangeDelivery";
import { MailboxSwitcherSheet } from "../mailboxSwitcher/MailboxSwitcherSheet";

export function MainLayout(): ReactElement {
  usePendingChangeDelivery();
  useAttachmentCleanup();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* A back swipe would skip the keep-or-discard dialog. */}
        <Stack.Screen
          name="compose"
          options={{ animation: "slide_from_bottom", gestureEnabled: false }}
        />
        {/* On iOS 26, dragging a zoomed page would otherwise go back. */}
        <Stack.Screen
          name="attachment/[id]"
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack>
      <MailboxSwitcherSheet />
      <RevokedAccessDialog />
      <DraftSync />
    </>
  );
}
