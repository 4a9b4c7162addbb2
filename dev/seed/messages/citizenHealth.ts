import { AUTHORITIES } from "../authorities";
import type { SeedMessage } from "./seedMessage";

export const HEALTH_MESSAGES: SeedMessage[] = [
  {
    sender: AUTHORITIES.hospital,
    subject: "Your appointment at the eye clinic",
    received: { day: 0, time: "08:12" },
    main: {
      format: "text",
      blocks: [
        "Dear Mette Holm",
        "Your doctor has referred you for an eye examination. Bring your health card and your glasses.",
        "You cannot drive for four hours afterwards. If the time does not suit you, reply to this letter.",
      ],
    },
    attachments: [
      {
        format: "pdf",
        fileName: "Before your examination.pdf",
        pages: [
          [
            { heading: "Before your eye examination" },
            "The examination takes about 45 minutes. We measure your sight and the pressure in your eyes, and we photograph the retina.",
            { heading: "Please bring" },
            {
              items: [
                "Your health card",
                "Your glasses, also reading glasses",
                "A list of the medicine that you take",
                "Sunglasses for the journey home",
              ],
            },
            "If you use contact lenses, take them out the evening before.",
          ],
          [
            { heading: "After the examination" },
            "We give you drops that widen your pupils. Your sight is blurred and you are sensitive to light for about four hours, so you must not drive or cycle.",
            "You get the result before you leave, and we send a copy to your own doctor.",
            { heading: "If you fall ill" },
            "Reply to the letter as early as you can, so that we can offer the time to someone else.",
          ],
        ],
      },
      {
        format: "pdf",
        fileName: "Map of the hospital.pdf",
        pages: [
          [
            { heading: "Finding the eye clinic" },
            "Use entrance J3 and follow the blue line to the second floor. Scan your health card at the screen by the lifts.",
            {
              rows: [
                ["By light rail", "Stop: Universitetshospitalet"],
                ["By bus", "Lines 2A and 6A"],
                ["By car", "Car park J, free for patients"],
                ["Walk from the main entrance", "About 8 minutes"],
              ],
            },
          ],
        ],
      },
    ],
    replyAllowed: true,
    appointments: [
      {
        title: "Eye examination",
        location: "Eye clinic, entrance J3, Aarhus N",
        start: { day: 16, time: "10:30" },
        durationMinutes: 45,
      },
    ],
    unopened: true,
  },
  {
    sender: AUTHORITIES.centralRegion,
    subject: "Tilbud om screening for brystkræft",
    received: { day: -41, time: "06:05" },
    main: {
      format: "html",
      blocks: [
        "Kære Mette Holm",
        "Du får tilbudt en røntgenundersøgelse af brysterne. Den er gratis og tager cirka ti minutter.",
        { heading: "Sådan forbereder du dig" },
        {
          items: [
            "Tag dit sundhedskort med",
            "Undlad deodorant og creme på dagen",
            "Mød op fem minutter før din tid",
          ],
        },
        "Du får svar her i din postkasse senest 14 dage efter undersøgelsen.",
      ],
    },
    appointments: [
      {
        title: "Mammografi",
        location: "Screeningsenheden, Skovvejen 12, Aarhus C",
        start: { day: 37, time: "13:20" },
        durationMinutes: 20,
      },
    ],
    actionLinks: [
      { label: "Flyt din tid", url: "https://example.org/screening/booking" },
    ],
  },
  {
    sender: AUTHORITIES.hospital,
    subject: "Genoptræning af din skulder",
    received: { day: -88, time: "14:31" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi har sat to tider af til dig hos fysioterapeuten. Tag løst tøj og indendørs sko med.",
        "Venlig hilsen\nFysio- og Ergoterapi",
      ],
    },
    replyAllowed: true,
    appointments: [
      {
        title: "Fysioterapi, første besøg",
        location: "Indgang G6, Aarhus N",
        start: { day: -74, time: "09:00" },
        durationMinutes: 60,
      },
      {
        title: "Fysioterapi, opfølgning",
        location: "Indgang G6, Aarhus N",
        start: { day: -60, time: "09:00" },
        durationMinutes: 30,
      },
    ],
  },
  {
    sender: AUTHORITIES.healthData,
    subject: "Din registrering i Organdonorregistret",
    received: { day: -196, time: "11:02" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Vi har registreret din stillingtagen til organdonation. Du kan altid ændre den.",
        "Fortæl gerne dine nærmeste, hvad du har besluttet.",
      ],
    },
    folder: "archive",
  },
  {
    sender: AUTHORITIES.aarhus,
    subject: "Dit nye sundhedskort er på vej",
    received: { day: -240, time: "09:48" },
    main: {
      format: "text",
      blocks: [
        "Kære Mette Holm",
        "Du har skiftet læge til Lægerne i Risskov. Dit nye sundhedskort kommer med posten inden for to uger.",
        "Indtil da kan du vise dette brev hos lægen og på apoteket.",
      ],
    },
    folder: "archive",
  },
  {
    sender: AUTHORITIES.centralRegion,
    subject: "Fortæl os om dit besøg på hospitalet",
    received: { day: -55, time: "16:00" },
    main: {
      format: "html",
      blocks: [
        "Kære Mette Holm",
        "Vi vil gerne høre, hvordan du oplevede dit seneste besøg. Det tager fem minutter at svare, og personalet kan ikke se, hvem der har svaret.",
      ],
    },
    actionLinks: [
      {
        label: "Besvar spørgeskemaet",
        url: "https://example.org/survey/hospital",
      },
    ],
    folder: "trash",
  },
];
