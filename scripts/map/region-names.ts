import type { RegionSource } from '@tickover/geocoder/builder';

const COUNTRY_NAME_LOCALES = ['en', 'es', 'fr', 'de', 'it'];
const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  GB: ['UK', 'GB', 'Great Britain'],
  US: ['US', 'USA', 'United States of America'],
};

// A county resolves to its nation. That is enough to tell Newport, Gwent from Newport, Shropshire.
const SUBDIVISION_NAMES = {
  'GB.ENG': `England, Bedfordshire, Beds, Berkshire, Berks, Buckinghamshire, Bucks, Cambridgeshire,
    Cambs, Cheshire, Cornwall, County Durham, Cumbria, Derbyshire, Devon, Dorset, East Sussex,
    East Yorkshire, Essex, Gloucestershire, Glos, Greater London, Greater Manchester, Hampshire,
    Hants, Herefordshire, Hertfordshire, Herts, Isle of Wight, Kent, Lancashire, Lancs,
    Leicestershire, Lincolnshire, Merseyside, Middlesex, Norfolk, North Yorkshire, Northamptonshire,
    Northumberland, Nottinghamshire, Oxfordshire, Oxon, Rutland, Shropshire, Somerset,
    South Yorkshire, Staffordshire, Suffolk, Surrey, Sussex, Tyne and Wear, Warwickshire,
    West Midlands, West Sussex, West Yorkshire, Wiltshire, Worcestershire, Yorkshire`,
  'GB.WLS': `Wales, Cymru, North Wales, South Wales, Anglesey, Carmarthenshire, Ceredigion,
    Denbighshire, Flintshire, Glamorgan, Gwent, Gwynedd, Monmouthshire, Powys`,
  'GB.SCT': `Scotland, Aberdeenshire, Angus, Argyll, Ayrshire, Fife, Lanarkshire, Midlothian,
    Perthshire, Renfrewshire`,
  'GB.NIR': 'Northern Ireland',
  // GeoNames numbers the subdivisions of Canada and Australia.
  'CA.01': 'Alberta, AB',
  'CA.02': 'British Columbia, BC',
  'CA.03': 'Manitoba, MB',
  'CA.04': 'New Brunswick, NB',
  'CA.05': 'Newfoundland and Labrador, NL',
  'CA.07': 'Nova Scotia, NS',
  'CA.08': 'Ontario, ON',
  'CA.09': 'Prince Edward Island, PE',
  'CA.10': 'Quebec, QC',
  'CA.11': 'Saskatchewan, SK',
  'CA.12': 'Yukon, YT',
  'CA.13': 'Northwest Territories, NT',
  'CA.14': 'Nunavut, NU',
  'AU.01': 'Australian Capital Territory, ACT',
  'AU.02': 'New South Wales, NSW',
  'AU.03': 'Northern Territory, NT',
  'AU.04': 'Queensland, QLD',
  'AU.05': 'South Australia, SA',
  'AU.06': 'Tasmania, TAS',
  'AU.07': 'Victoria, VIC',
  'AU.08': 'Western Australia, WA',
};

const SUBDIVISIONS: RegionSource[] = Object.entries(SUBDIVISION_NAMES).map(
  ([regionCode, names]) => ({
    regionCode,
    names: names.split(/,\s+/),
  }),
);

export function listRegions(
  countryCodes: string[],
  usStates: { code: string; name: string }[],
): RegionSource[] {
  const displayNames = COUNTRY_NAME_LOCALES.map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region' }),
  );
  return [
    ...countryCodes.map((code) => ({
      regionCode: code,
      names: [
        ...displayNames.flatMap((names) => names.of(code) ?? []),
        ...(COUNTRY_ALIASES[code] ?? []),
      ],
    })),
    ...usStates
      .filter(({ name }) => name)
      .map(({ code, name }) => ({ regionCode: `US.${code}`, names: [name, code] })),
    ...SUBDIVISIONS,
  ];
}

/** GeoNames' postcode files abbreviate the subdivisions that its list of towns numbers. */
export function getPostcodeRegionCode(countryCode: string, subdivisionCode: string): string {
  const subdivision = SUBDIVISIONS.find(
    ({ regionCode, names }) =>
      regionCode.startsWith(countryCode) && names.includes(subdivisionCode),
  );
  return subdivision?.regionCode ?? `${countryCode}.${subdivisionCode}`;
}
