export interface SeedAuthority {
  businessNumber: string;
  name: string;
  sector:
    | "municipality"
    | "health"
    | "tax"
    | "justice"
    | "benefits"
    | "education"
    | "other";
  topics: string[];
  acceptsMessages: boolean;
}

function defineAuthority(
  businessNumber: string,
  name: string,
  sector: SeedAuthority["sector"],
  topics: string[] = [],
): SeedAuthority {
  return { businessNumber, name, sector, topics, acceptsMessages: true };
}

export function getApiKey(businessNumber: string): string {
  return `dev-${businessNumber}`;
}

// Municipalities have their public business numbers, so that importing the
// national list updates them. The numbers that start with 9 are fictitious.
// prettier-ignore
export const AUTHORITIES = {
  memoExampleSender: defineAuthority("12345678", "Eksempel Kommune", "municipality", ["Pladsanvisning", "Borgerservice"]),
  aarhus: defineAuthority("55133018", "Aarhus Kommune", "municipality", ["Day care", "Building permits", "Citizen service", "Schools", "Waste"]),
  aalborg: defineAuthority("29189420", "Aalborg Kommune", "municipality", ["Borgerservice", "Parkering"]),
  aeroe: defineAuthority("28856075", "Ærø Kommune", "municipality", ["Borgerservice"]),
  copenhagen: defineAuthority("64942212", "Københavns Kommune", "municipality", ["Borgerservice", "Flytning", "Parkering"]),
  hoejeTaastrup: defineAuthority("19501817", "Høje-Taastrup Kommune", "municipality"),
  odense: defineAuthority("35209115", "Odense Kommune", "municipality", ["Home care", "Assistive equipment", "Citizen service"]),
  hospital: defineAuthority("90000101", "Aarhus University Hospital", "health", ["Appointments", "Medical records"]),
  centralRegion: defineAuthority("90000102", "Region Midtjylland", "health", ["Screening", "Patientkørsel"]),
  southernRegion: defineAuthority("90000103", "Region Syddanmark", "health", ["Test results", "Patient transport"]),
  healthData: defineAuthority("90000104", "Sundhedsdatastyrelsen", "health"),
  tax: defineAuthority("90000201", "Skattestyrelsen", "tax", ["Income assessment", "Tax return", "VAT"]),
  valuation: defineAuthority("90000202", "Vurderingsstyrelsen", "tax", ["Ejendomsvurdering"]),
  vehicles: defineAuthority("90000203", "Motorstyrelsen", "tax"),
  court: defineAuthority("90000301", "Retten i Aarhus", "justice", ["Civil cases", "Probate", "Deeds"]),
  police: defineAuthority("90000302", "Østjyllands Politi", "justice", ["Hittegods", "Straffeattest", "Tilladelser"]),
  appeals: defineAuthority("90000303", "Ankestyrelsen", "justice", ["Klagesager"]),
  benefits: defineAuthority("90000401", "Udbetaling Danmark", "benefits", ["Family benefits", "Housing benefit", "Pension"]),
  holidayPay: defineAuthority("90000402", "FerieKonto", "benefits"),
  university: defineAuthority("90000501", "Aarhus Universitet", "education", ["Efteruddannelse", "Eksamen"]),
  education: defineAuthority("90000502", "Uddannelses- og Forskningsstyrelsen", "education", ["SU", "Voksenuddannelse"]),
  business: defineAuthority("90000601", "Erhvervsstyrelsen", "other", ["Annual reports", "Registration"]),
  food: defineAuthority("90000602", "Fødevarestyrelsen", "other", ["Inspections"]),
  roadTraffic: defineAuthority("90000603", "Færdselsstyrelsen", "other", ["Kørekort", "Syn"]),
  coastalCommission: defineAuthority("90000604", "Kommissarius ved Statens Ekspropriationer i Jylland, Sekretariatet for Klimatilpasning, Kystbeskyttelse og Vandløbssager", "other"),
  statistics: { ...defineAuthority("90000605", "Danmarks Statistik", "other"), acceptsMessages: false },
};
