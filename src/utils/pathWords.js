const ABBREVIATIONS = new Map([
  ['ac', 'AC'],
  ['dc', 'DC'],
  ['pv', 'PV'],
  ['bms', 'BMS'],
  ['ess', 'ESS'],
  ['gps', 'GPS'],
  ['soc', 'SOC'],
  ['soh', 'SOH'],
  ['nr', 'number'],
  ['vebus', 'VE.Bus'],
]);

const WORD = /[A-Z]?[a-z]+|[A-Z]+\d*(?![a-z])|\d+/g;

function spell(word) {
  const lowerCase = word.toLowerCase();
  return (
    ABBREVIATIONS.get(lowerCase) ??
    (word === word.toUpperCase() ? word : lowerCase)
  );
}

/** `/Dc/0/RippleVoltage` reads "DC 0 ripple voltage". */
export function pathWords(path) {
  const words = path.match(WORD)?.map(spell).join(' ') ?? path;
  return words.charAt(0).toUpperCase() + words.slice(1);
}
