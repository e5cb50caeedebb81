/** The ISO 4217 codes of the currencies in use, less the rupee. `Intl` has no such list on a phone. */
const FOREIGN_CURRENCIES = new Set(
  `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP
  CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG
  HUF IDR ILS IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA
  MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON
  RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS
  UAH UGX USD UYU UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/),
);

/** Where most students go. */
export const USUAL_CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'NZD', 'SGD'] as const;

export const isForeignCurrency = (code: string): boolean => FOREIGN_CURRENCIES.has(code);

export const isCurrency = (code: string): boolean => code === 'INR' || isForeignCurrency(code);

/** The usual currencies, then each other one that has a rate. An older release took a rate for any three letters. */
export const currencyChoices = (rates: { currency: string }[] = []): string[] => [
  ...new Set([...USUAL_CURRENCIES, ...rates.map(({ currency }) => currency).filter(isForeignCurrency)]),
];
