import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  no_connection: {
    title: "Ingen forbindelse",
    message: "Tjek din internetforbindelse, og prøv igen.",
  },
  timeout: {
    title: "Kuvert var for længe om at svare",
    message: "Din forbindelse kan være langsom. Prøv igen.",
  },
  cancelled: {
    title: "Handlingen blev afbrudt",
    message: "Prøv igen.",
  },
  sign_in_failed: {
    title: "Vi kunne ikke logge dig ind",
    message: "Login med eID blev ikke gennemført. Prøv igen.",
  },
  sign_in_expired: {
    title: "Dit login tog for lang tid",
    message: "Start dit login forfra.",
  },
  national_id_missing: {
    title: "Dit eID har intet CPR-nummer",
    message:
      "Kuvert skal bruge det for at finde din post. Supporten kan hjælpe dig.",
  },
  eid_unavailable: {
    title: "eID er ikke tilgængeligt lige nu",
    message: "Prøv igen om et par minutter.",
  },
  unauthenticated: {
    title: "Du skal logge ind",
    message: "Log ind igen for at se din post.",
  },
  token_expired: {
    title: "Dit login er udløbet",
    message: "Log ind igen for at se din post.",
  },
  session_revoked: {
    title: "Du er blevet logget ud",
    message: "Log ind igen for at se din post. Dine kladder er gemt.",
  },
  pin_attempts_exceeded: {
    title: "Pinkoden var forkert fem gange",
    message:
      "Vi har fjernet al post fra denne enhed. Dine breve ligger sikkert i din postkasse. Log ind igen for at vælge en ny pinkode.",
  },
  device_blocked: {
    title: "Denne enhed er spærret",
    message:
      "Den er spærret i borgerportalen, så vi har fjernet al post fra den. Dine breve ligger sikkert i din postkasse.",
  },
  device_not_found: {
    title: "Kuvert kan ikke genkende denne enhed",
    message: "Log ind igen for at tilføje den.",
  },
  storage_failed: {
    title: "Kuvert kunne ikke bruge enhedens lager",
    message: "Sørg for, at der er ledig plads, og prøv igen.",
  },
  biometrics_failed: {
    title: "Dit ansigt eller fingeraftryk blev ikke genkendt",
    message: "Prøv igen, eller brug din pinkode.",
  },
  link_failed: {
    title: "Linket kunne ikke åbnes",
    message: "Ingen app på denne enhed kan åbne det.",
  },
  push_failed: {
    title: "Notifikationer kunne ikke sættes op",
    message: "Du får måske ikke besked, når der kommer post.",
  },
  read_only_access: {
    title: "Du har kun læseadgang",
    message: "Kun ejeren kan ændre noget i denne postkasse.",
  },
  mailbox_not_found: {
    title: "Du har ikke længere adgang til denne postkasse",
    message: "Spørg ejeren, hvis du stadig har brug for adgang.",
  },
  message_not_found: {
    title: "Brevet findes ikke længere",
    message:
      "Det er slettet permanent, eller du har ikke længere adgang til det.",
  },
  message_not_cached: {
    title: "Brevet er ikke gemt på denne enhed",
    message: "Du kan læse det, når du er online igen.",
  },
  message_already_sent: {
    title: "Brevet er allerede sendt",
    message: "Et sendt brev kan ikke ændres. Du finder det under Sendt.",
  },
  message_not_in_trash: {
    title: "Brevet ligger ikke i papirkurven",
    message: "Flyt det til papirkurven, før du sletter det permanent.",
  },
  reply_not_allowed: {
    title: "Brevet kan ikke besvares",
    message: "Skriv i stedet et nyt brev til myndigheden.",
  },
  send_interrupted: {
    title: "Brevet blev ikke sendt",
    message: "Appen blev lukket, før det blev sendt. Send det igen.",
  },
  folder_not_found: {
    title: "Mappen findes ikke længere",
    message: "Den er slettet. Brevene ligger i indbakken.",
  },
  system_folder: {
    title: "Mappen kan ikke ændres",
    message: "Du kan kun omdøbe og slette dine egne mapper.",
  },
  attachment_not_found: {
    title: "Filen findes ikke længere",
    message: "Den er slettet, eller du har ikke længere adgang til den.",
  },
  attachment_too_large: {
    title: "Filen er for stor",
    message: "Vælg en mindre fil.",
  },
  attachment_type_not_allowed: {
    title: "Denne filtype kan ikke sendes",
    message: "Vælg en PDF-, JPEG-, PNG- eller DOCX-fil.",
  },
  attachment_password_protected: {
    title: "Filen er beskyttet med en adgangskode",
    message: "Fjern adgangskoden, og tilføj filen igen.",
  },
  attachment_empty: {
    title: "Filen er tom",
    message: "Vælg en anden fil.",
  },
  file_not_displayable: {
    title: "Filen kan ikke vises",
    message:
      "Den kan være beskadiget. Prøv igen, eller del den for at åbne den i en anden app.",
  },
  download_failed: {
    title: "Filen kunne ikke hentes",
    message: "Prøv igen.",
  },
  upload_failed: {
    title: "Filen kunne ikke overføres",
    message: "Prøv igen, eller fjern filen.",
  },
  share_failed: {
    title: "Det lykkedes ikke at dele",
    message: "Prøv igen.",
  },
  picker_failed: {
    title: "Filen kunne ikke tilføjes",
    message: "Prøv igen, eller vælg en anden fil.",
  },
  file_missing: {
    title: "En fil findes ikke længere på denne enhed",
    message: "Fjern den, og tilføj den igen.",
  },
  file_password_wrong: {
    title: "Adgangskoden er forkert",
    message: "Prøv igen.",
  },
  attachment_limit_exceeded: {
    title: "Der er ikke plads til filen i beskeden",
    message: "Fjern en anden fil, eller send den i en ny besked.",
  },
  no_writable_calendar: {
    title: "Enheden har ingen kalender at tilføje til",
    message: "Opret en kalender i din kalenderapp, og prøv igen.",
  },
  calendar_failed: {
    title: "Aftalen kunne ikke gemmes",
    message: "Prøv igen.",
  },
  validation_failed: {
    title: "Noget af det indtastede blev ikke godkendt",
    message: "Tjek det, du har indtastet.",
  },
  rate_limited: {
    title: "Der har været for mange forsøg",
    message: "Vent lidt, og prøv igen.",
  },
  request_too_large: {
    title: "Det er for stort til at blive sendt",
    message: "Forkort teksten, eller fjern en fil.",
  },
  malformed_request: {
    title: "Kuvert kunne ikke forstå forespørgslen",
    message: "Opdater appen. Hvis det sker igen, kan supporten hjælpe dig.",
  },
  unsupported_media_type: {
    title: "Kuvert kunne ikke læse forespørgslen",
    message: "Opdater appen. Hvis det sker igen, kan supporten hjælpe dig.",
  },
  route_not_found: {
    title: "Kuvert kunne ikke finde siden",
    message: "Opdater appen. Hvis det sker igen, kan supporten hjælpe dig.",
  },
  internal_error: {
    title: "Noget gik galt hos os",
    message: "Din post er i sikkerhed. Prøv igen om lidt.",
  },
  service_unavailable: {
    title: "Kuvert er ikke tilgængelig lige nu",
    message: "Din post er i sikkerhed. Prøv igen om et par minutter.",
  },
  unexpected: {
    title: "Noget gik galt",
    message: "Din post er i sikkerhed. Prøv igen.",
  },
};
