import type { attachments as english } from "../en/attachments";

export const attachments: typeof english = {
  unknownType: "Fil",
  share: "Del",
  download: {
    title: "Henter filen",
    progress: "{{transferred}} af {{total}}",
  },
  unknownFile: {
    title: "Åbn filen fra brevet",
    message: "Et link kan ikke åbne en fil direkte. Find brevet i din post.",
  },
  noPreview: {
    title: "Denne filtype kan ikke vises her",
    message:
      "Kuvert viser PDF-filer og billeder. Denne fil kræver en anden app.",
  },
  openElsewhere: "Åbn i en anden app",
  page: "Side {{pageNumber}} af {{pageCount}}",
  zoomIn: "Zoom ind",
  zoomOut: "Zoom ud",
  zoomLevel: "{{percentage}} %",
  password: {
    title: "Filen er låst",
    message:
      "Skriv adgangskoden fra den person eller myndighed, der har lavet filen.",
    label: "Adgangskode",
    missing: "Skriv adgangskoden.",
    submit: "Åbn",
  },
};
