export { AttachmentViewerScreen as default } from "../../../lib/screens/attachmentViewer/AttachmentViewerScreen";
