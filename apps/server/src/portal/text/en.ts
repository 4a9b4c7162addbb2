export const en = {
  layout: {
    skipToContent: "Skip to content",
    navigation: "Portal",
    signOut: "Sign out",
    cancel: "Cancel",
    support: "Need help? Call",
    danishTime: "Times are Danish time",
  },
  dates: {
    day: "d MMMM",
    dayWithYear: "d MMMM yyyy",
    time: "', 'HH:mm",
    today: "today",
    yesterday: "yesterday",
  },
  notices: {
    signedOut:
      "You are signed out. If you borrowed this device, close the browser too.",
    sessionExpired:
      "For your safety you were signed out after a while. Sign in again to continue. Anything you had not confirmed was not saved.",
    signInCancelled: "The sign-in was cancelled.",
    signInFailed:
      "We could not sign you in. Try again in this browser, with cookies allowed.",
    signInUnavailable:
      "Sign-in is not available right now. Try again in a few minutes.",
    nationalIdMissing:
      "Your eID has no CPR number, so it has no mailbox here. Call support for help.",
    deviceBlocked: "The device is blocked and has lost access.",
    allDevicesBlocked: "All your devices are blocked and have lost access.",
    accessGranted: "The person can now read your post.",
    accessRevoked: "The reading access has ended.",
  },
  welcome: {
    title: "Keep your post safe",
    introduction:
      "Block a lost phone, choose who may read your post, and download a copy of it.",
    signIn: { current: "Sign in with eID", legacy: "Use the older eID" },
    lostEidTitle: "Lost your eID with your phone?",
    lostEid: "Call support, and we will block your devices for you.",
  },
  devices: {
    navigation: "Devices",
    title: "Your devices",
    introduction:
      "Lost a phone or tablet? Block it here. It loses access at once, and its saved post is erased the next time the app is opened online.",
    lastUsed: (time: string): string => `Last used ${time}`,
    added: (date: string): string => `added ${date}`,
    block: "Block device",
    blockAll: "Block all devices",
    blockedHeading: "Blocked",
    blockedAt: (time: string): string => `Blocked ${time}`,
    erasedAt: (time: string): string => `Post erased ${time}`,
    awaitingErase: "Waiting for the device to go online",
    emptyTitle: "No devices have access",
    empty:
      "A phone or tablet shows here when you sign in to the Kuvert app on it.",
    confirmTitle: "Block this device?",
    confirm:
      "It loses access at once, and its saved post and drafts are erased the next time the app is opened online. Your post stays in your mailbox. If you find the device, sign in on it again with eID.",
    confirmAllTitle: "Block all your devices?",
    confirmAll:
      "They lose access at once, and their saved post and drafts are erased the next time the app is opened online. Your post stays in your mailbox. You get no notice of new post until you sign in to the app again with eID.",
  },
  access: {
    navigation: "Reading access",
    title: "Reading access",
    introduction:
      "Let someone you trust read your post in their own Kuvert app. They cannot write, move or delete anything, and a letter they read stays unopened for you.",
    since: (date: string): string => `Since ${date}`,
    until: (date: string): string => `until ${date}`,
    noEndDate: "no end date",
    revoke: "End access",
    emptyTitle: "Only you can read your post",
    empty: "People you give reading access show here.",
    formTitle: "Give reading access",
    nationalId: "Their CPR number",
    nationalIdHint: "10 digits, with or without a hyphen",
    name: "Their name",
    nameHint: "First name and last name",
    endDate: "Last day (optional)",
    endDateHint: "Without a date, the access lasts until you end it",
    submit: "Give access",
    confirmTitle: "End this reading access?",
    confirm:
      "They lose access to your post at once. You can give access again later.",
    errorSummary: "No access was given. Correct what is marked below.",
    errors: {
      invalidNationalId: "A CPR number has 10 digits.",
      ownNationalId: "This is your own CPR number. Enter the other person’s.",
      missingName: "Enter the person’s name.",
      invalidEndDate: "Choose today or a later date.",
      unknownPerson:
        "We found nobody with this CPR number and name. Check both. If they are right, ask the person to sign in to Kuvert once.",
      tooManyAttempts:
        "Too many attempts found nobody. Try again in an hour, or call support.",
    },
  },
  activity: {
    navigation: "Activity",
    title: "Activity",
    introduction:
      "Sign-ins, blocked devices, reading access, and the letters that other people have opened. If you do not recognise something, block your devices and call support.",
    older: "Older activity",
    newest: "Newest activity",
    pages: "Pages",
    emptyTitle: "No older activity",
    empty: "You have seen everything that has happened in your mailbox.",
    eidMethods: { current: "with eID", legacy: "with the older eID" },
    bySupport: "by support",
    signedInToPortal: "Signed in to the portal",
    signedInOnDevice: (deviceName: string): string =>
      `Signed in on ${deviceName}`,
    deviceBlocked: (deviceName: string): string => `${deviceName} was blocked`,
    deviceWiped: (deviceName: string): string =>
      `Post was erased from ${deviceName}`,
    accessGranted: (name: string): string => `${name} was given reading access`,
    accessRevoked: (name: string): string => `Reading access ended for ${name}`,
    messageOpened: (name: string, subject: string | null): string =>
      subject === null
        ? `${name} opened a letter that has since been deleted`
        : `${name} opened “${subject}”`,
    mailboxExported: "A download of your post was started",
  },
  export: {
    navigation: "Export",
    title: "Download your post",
    introduction:
      "Keep your own copy of your whole mailbox. Downloading marks nothing as opened.",
    summary: (count: number): string =>
      count === 1
        ? "1 letter in one ZIP file"
        : `${count.toLocaleString("en-GB")} letters in one ZIP file`,
    contents: "Sorted by folder, each letter as text with its original files",
    submit: "Download",
    privacy:
      "The file is not protected by a password. Do not download it to a borrowed or shared device.",
    unserved: (count: number): string =>
      `You have ${count === 1 ? "1 legal notice" : `${count} legal notices`} that you have not opened. Opening a legal notice counts as being served, so the download has only its sender, subject and date until you open it in the app.`,
    emptyTitle: "No post yet",
    empty: "When you have received post, you can download it here.",
  },
  letter: {
    fileName: "Letter",
    untitled: "Untitled",
    from: "From",
    to: "To",
    date: "Date",
    subject: "Subject",
    topic: "Topic",
    status: "Status",
    draft: "Not sent",
    replyDeadline: "Reply by",
    served: "Served",
    acknowledged: "Received by the authority",
    forwardedBy: "Forwarded by",
    forwardNote: "Note from the forwarder",
    originalDate: "Original date",
    appointment: "Appointment",
    link: "Link",
    file: "File",
    unserved:
      "This is a legal notice that you have not opened. Opening it counts as being served, so its content is not in this download. Open it in the Kuvert app.",
  },
  errors: {
    code: "Error code",
    back: "Go to the portal",
    notFound: {
      title: "We cannot find that page",
      explanation:
        "The address may be mistyped, or what it showed is no longer here.",
    },
    invalidRequest: {
      title: "That page was out of date",
      explanation:
        "Nothing was changed. Open the page again and try once more.",
    },
    rateLimited: {
      title: "Please wait a while",
      explanation: "You have tried too many times. Try again in an hour.",
    },
    unavailable: {
      title: "Something went wrong on our side",
      explanation:
        "Try again in a few minutes. If you need to block a device now, call support.",
    },
    signInInterrupted: {
      title: "The sign-in did not finish",
      explanation:
        "It took too long, or it was already used. If you came from the Kuvert app, close this page and sign in again there.",
    },
  },
};
