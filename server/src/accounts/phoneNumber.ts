import {
  getCountries,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

const asDialledAtHome = (number: PhoneNumber) =>
  number.formatNational().replace(/\D/g, '');

function parse(digits: string, country: string | null) {
  const number = parsePhoneNumberFromString(
    digits.replace(/^00/, '+'),
    getCountries().find(code => code === country),
  );
  // In Germany "49241…" is a number that lacks its +, not one that lacks its 0.
  const lacksPlus =
    number &&
    digits.startsWith(number.countryCallingCode) &&
    digits !== asDialledAtHome(number);
  const withPlus = lacksPlus ? parsePhoneNumberFromString(`+${digits}`) : null;
  return withPlus?.isValid() ? withPlus : number;
}

/** A number with no country code is of `country`. One that fits no numbering plan is left for the gateway to judge. */
export function readPhoneNumber(digits: string, country: string | null) {
  const number = parse(digits, country);
  if (!number?.isPossible()) {
    return {address: digits, spellings: [digits]};
  }
  const atHome = asDialledAtHome(number);
  const fromAbroad = ['+', '00', ''].flatMap(prefix =>
    [number.nationalNumber, atHome].map(
      rest => prefix + number.countryCallingCode + rest,
    ),
  );
  return {
    address: number.number,
    // A foreign number without its country code is somebody else's.
    spellings: [digits, atHome, ...fromAbroad].filter(
      spelling => parse(spelling, country)?.number === number.number,
    ),
  };
}
