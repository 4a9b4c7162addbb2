export const session = {
  signIn: "Sign in with eID",
  signInLegacy: "Use the older eID",
  signInAgain: "Sign in again",
  signInAgainWithEid: "Sign in again with eID",
  notNow: "Not now",
  welcome: {
    title: "Your post from public authorities",
    read: "Read and answer letters in one place",
    authorities: "Only post from public authorities",
    others: "Read for a relative or your company",
  },
  pin: {
    choose: "Choose a PIN",
    chooseHint: "You use these four digits to open Kuvert.",
    chooseNew: "Choose a new PIN",
    repeat: "Repeat your PIN",
    repeatHint: "Enter the same four digits again.",
    mismatch: "The PINs did not match. Try again.",
    startOver: "Start over",
    enter: "Enter your PIN",
    enterCurrent: "Enter your current PIN",
    wrong_one: "Wrong PIN. One more wrong attempt signs you out.",
    wrong_other: "Wrong PIN. {{count}} attempts left.",
    progress: "{{enteredCount}} of {{length}} digits entered",
    deleteDigit: "Delete digit",
    forgot: "Forgot your PIN?",
    forgotMessage:
      "Sign in with eID, and choose a new PIN. Your post and your drafts are kept.",
  },
  biometrics: {
    title: "Unlock faster",
    message: {
      face: "Open Kuvert with your face instead of typing your PIN. The PIN always works too.",
      fingerprint:
        "Open Kuvert with your fingerprint instead of typing your PIN. The PIN always works too.",
    },
    unlock: {
      face: "Unlock with your face",
      fingerprint: "Unlock with your fingerprint",
    },
    enable: "Turn on",
    prompt: "Unlock Kuvert",
    usePin: "Use PIN",
    changed:
      "The faces or fingerprints on this device have changed. Use your PIN.",
  },
  notifications: {
    title: "Know when post arrives",
    message:
      "Letters can have deadlines, so Kuvert tells you when one arrives, without showing what it says.",
    enable: "Turn on notifications",
    channelName: "New post",
  },
  minor: {
    title: "You are under 15",
    before:
      "Until you turn 15, authorities normally write to your parents, so there may be little or no post here.",
    after:
      "From the day you turn 15, your post arrives here, and you must read it.",
    confirm: "I understand",
    bannerTitle: "Under 15.",
    bannerMessage: "See what that means.",
  },
  offline: {
    title: "Offline.",
    saved: "Showing post saved on this device.",
    savedAt: "Showing post saved at {{time}}.",
    savedOn: "Showing post saved on {{date}}.",
  },
  support: {
    contact: "Contact support",
    message: "Call us, and we will help you.",
    messageWithCode: "When you call us, please mention error code {{code}}.",
    call: "Call support",
    cannotCall: "This device cannot make calls. Call the number from a phone.",
    numberMissing: "The support number appears here when you are online.",
  },
};
