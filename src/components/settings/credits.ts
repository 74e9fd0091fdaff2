interface CreditSection {
  title: string
  /** `url` leads to the license of a source that requires it. */
  credits: { title: string; description: string; url?: string }[]
}

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    title: "Data",
    credits: [
      {
        title: "Sites",
        description:
          "Wikidata (CC0), Wikipedia contributors, UNESCO World Heritage Centre, Village of Oak Park, City of Chicago, New York State, County of Marin, the Frank Lloyd Wright Trail app, MuseumSpark and Waymarking contributors.",
      },
      {
        title: "Cities",
        description: "Adapted from GeoNames (geonames.org), under CC BY 4.0.",
        url: "https://creativecommons.org/licenses/by/4.0/",
      },
      { title: "State outlines", description: "US Census Bureau." },
    ],
  },
  {
    title: "Type and icons",
    credits: [
      {
        title: "Newsreader",
        description: "© 2020 The Newsreader Project Authors, under the SIL Open Font License 1.1.",
        url: "https://scripts.sil.org/OFL",
      },
      {
        title: "Lucide",
        description: "© Lucide Icons and Contributors, under the ISC License.",
        url: "https://lucide.dev/license",
      },
    ],
  },
]
