import { extractCityQuery } from "@/domain/street-address"

it.each(["951 Chicago Ave, Oak Park, IL 60302", "Oak Park, IL 60302-2007 USA", "Oak Park, IL"])(
  "extracts the city from %j",
  (text) => {
    expect(extractCityQuery(text)).toBe("Oak Park, IL")
  },
)
