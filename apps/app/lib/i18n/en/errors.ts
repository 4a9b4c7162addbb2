export const errors = {
  no_connection: {
    title: "No connection",
    message: "Check your connection and try again.",
  },
  timeout: {
    title: "Kuvert took too long to answer",
    message: "Your connection may be slow. Try again.",
  },
  cancelled: {
    title: "That was stopped before it finished",
    message: "Try again.",
  },
  sign_in_failed: {
    title: "We could not sign you in",
    message: "The eID sign-in did not go through. Try again.",
  },
  sign_in_expired: {
    title: "The sign-in took too long",
    message: "Start the sign-in again.",
  },
  national_id_missing: {
    title: "Your eID has no CPR number",
    message: "Kuvert needs it to find your post. Support can help you.",
  },
  eid_unavailable: {
    title: "eID is not available right now",
    message: "Try again in a few minutes.",
  },
  unauthenticated: {
    title: "You need to sign in",
    message: "Sign in again to see your post.",
  },
  token_expired: {
    title: "Your sign-in has expired",
    message: "Sign in again to see your post.",
  },
  session_revoked: {
    title: "You have been signed out",
    message: "Sign in again to see your post. Your drafts are kept.",
  },
  pin_attempts_exceeded: {
    title: "The PIN was wrong five times",
    message:
      "We removed all post from this device. Your letters are safe in your mailbox. Sign in again to choose a new PIN.",
  },
  device_blocked: {
    title: "This device is blocked",
    message:
      "It was blocked in the citizen portal, so we removed all post from it. Your letters are safe in your mailbox.",
  },
  device_not_found: {
    title: "Kuvert does not recognise this device",
    message: "Sign in again to add it.",
  },
  storage_failed: {
    title: "Kuvert could not use this device's storage",
    message: "Make sure that there is free space, and try again.",
  },
  biometrics_failed: {
    title: "Your face or fingerprint was not recognised",
    message: "Try again, or use your PIN.",
  },
  link_failed: {
    title: "The link could not be opened",
    message: "No app on this device can open it.",
  },
  push_failed: {
    title: "Notifications could not be set up",
    message: "You may not be told when post arrives.",
  },
  read_only_access: {
    title: "You only have reading access",
    message: "Only the owner can make changes in this mailbox.",
  },
  mailbox_not_found: {
    title: "You no longer have access to this mailbox",
    message: "Ask its owner if you still need access.",
  },
  message_not_found: {
    title: "This letter is gone",
    message:
      "It has been deleted for good, or you no longer have access to it.",
  },
  message_not_cached: {
    title: "This letter is not saved on this device",
    message: "You can read it when you are online again.",
  },
  message_already_sent: {
    title: "This letter has already been sent",
    message: "A sent letter cannot be changed. You can find it in Sent.",
  },
  message_not_in_trash: {
    title: "This letter is not in Trash",
    message: "Move it to Trash before you delete it for good.",
  },
  reply_not_allowed: {
    title: "This letter cannot be answered",
    message: "Write a new letter to the authority instead.",
  },
  send_interrupted: {
    title: "The letter was not sent",
    message: "The app closed before it was sent. Send it again.",
  },
  folder_not_found: {
    title: "This folder is gone",
    message: "It has been deleted. Its letters are in the Inbox.",
  },
  system_folder: {
    title: "This folder cannot be changed",
    message: "You can only rename and delete your own folders.",
  },
  attachment_not_found: {
    title: "This file is gone",
    message: "It has been deleted, or you no longer have access to it.",
  },
  attachment_too_large: {
    title: "The file is too large",
    message: "Choose a smaller file.",
  },
  attachment_type_not_allowed: {
    title: "This type of file cannot be sent",
    message: "Choose a PDF, JPEG, PNG or DOCX file.",
  },
  attachment_password_protected: {
    title: "The file is protected by a password",
    message: "Remove the password, and add the file again.",
  },
  attachment_empty: {
    title: "The file is empty",
    message: "Choose another file.",
  },
  file_not_displayable: {
    title: "This file cannot be displayed",
    message:
      "It may be damaged. Try again, or share it to open it in another app.",
  },
  download_failed: {
    title: "The file could not be downloaded",
    message: "Try again.",
  },
  upload_failed: {
    title: "The file could not be uploaded",
    message: "Try again, or remove the file.",
  },
  share_failed: {
    title: "Sharing did not work",
    message: "Try again.",
  },
  picker_failed: {
    title: "The file could not be added",
    message: "Try again, or choose another file.",
  },
  file_missing: {
    title: "A file is no longer on this device",
    message: "Remove it, and add it again.",
  },
  file_password_wrong: {
    title: "That is not the right password",
    message: "Try again.",
  },
  attachment_limit_exceeded: {
    title: "The message has no room for this file",
    message: "Remove another file, or send it in a new message.",
  },
  no_writable_calendar: {
    title: "This device has no calendar to add to",
    message: "Set up a calendar in your calendar app, and try again.",
  },
  calendar_failed: {
    title: "The appointment could not be saved",
    message: "Try again.",
  },
  validation_failed: {
    title: "Something you entered was not accepted",
    message: "Check what you entered.",
  },
  rate_limited: {
    title: "There have been too many attempts",
    message: "Wait a little, and try again.",
  },
  request_too_large: {
    title: "That is too large to send",
    message: "Shorten the text or remove a file.",
  },
  malformed_request: {
    title: "Kuvert could not understand the request",
    message: "Update the app. If it happens again, support can help you.",
  },
  unsupported_media_type: {
    title: "Kuvert could not read the request",
    message: "Update the app. If it happens again, support can help you.",
  },
  route_not_found: {
    title: "Kuvert could not find that page",
    message: "Update the app. If it happens again, support can help you.",
  },
  internal_error: {
    title: "Something went wrong on our side",
    message: "Your post is safe. Try again in a moment.",
  },
  service_unavailable: {
    title: "Kuvert is not available right now",
    message: "Your post is safe. Try again in a few minutes.",
  },
  unexpected: {
    title: "Something went wrong",
    message: "Your post is safe. Try again.",
  },
};
