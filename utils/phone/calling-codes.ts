import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  type CountryCode,
} from 'libphonenumber-js/max';
import exampleNumbers from 'libphonenumber-js/mobile/examples';

const CALLING_CODE_LENGTHS = [1, 2, 3];

// Each call of getCountryCallingCode builds and validates a metadata object.
const callingCodeByCountry = new Map<string | null, string>();
const countryByCallingCode = new Map<string, CountryCode>();
for (const country of getCountries()) {
  const callingCode = getCountryCallingCode(country);
  callingCodeByCountry.set(country, callingCode);
  countryByCallingCode.set(callingCode, country);
}

const trunkZeroByCallingCode = new Map<string, boolean>();

export function getRegionCallingCode(region: string | null): string | null {
  return callingCodeByCountry.get(region) ?? null;
}

/** Returns null unless `number` starts with `+` and a country's calling code. Does not parse. */
export function findCallingCode(number: string): string | null {
  if (!number.startsWith('+')) return null;
  for (const length of CALLING_CODE_LENGTHS) {
    const callingCode = number.slice(1, 1 + length);
    if (countryByCallingCode.has(callingCode)) return callingCode;
  }
  return null;
}

/** Whether national numbers under `callingCode` start with a 0 that their E.164 form omits. */
export function hasTrunkZero(callingCode: string): boolean {
  let result = trunkZeroByCallingCode.get(callingCode);
  if (result === undefined) {
    const country = countryByCallingCode.get(callingCode);
    const example = country && getExampleNumber(country, exampleNumbers);
    result =
      example !== undefined &&
      /^\(?0/.test(example.formatNational()) &&
      !example.nationalNumber.startsWith('0');
    trunkZeroByCallingCode.set(callingCode, result);
  }
  return result;
}
