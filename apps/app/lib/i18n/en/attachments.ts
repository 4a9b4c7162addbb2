export const attachments = {
  unknownType: "File",
  share: "Share",
  download: {
    title: "Getting the file",
    progress: "{{transferred}} of {{total}}",
  },
  unknownFile: {
    title: "Open the file from its letter",
    message:
      "A link cannot open a file directly. Find the letter in your post.",
  },
  noPreview: {
    title: "This file has no preview",
    message:
      "Kuvert shows PDF files and pictures. This file needs another app.",
  },
  openElsewhere: "Open in another app",
  page: "Page {{pageNumber}} of {{pageCount}}",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  zoomLevel: "{{percentage}}%",
  password: {
    title: "This file has a password",
    message: "Enter the password from the person or authority that made it.",
    label: "Password",
    missing: "Enter the password.",
    submit: "Open",
  },
};
