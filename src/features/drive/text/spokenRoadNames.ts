const UK_ROAD_REF = /^([ABM])\s?(\d{1,4})\s?(\(M\))?$/i;

const NUMBER_WORDS =
  'oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const ABBREVIATIONS: Record<string, string> = {
  Ave: 'Avenue',
  Cl: 'Close',
  Cres: 'Crescent',
  Ln: 'Lane',
  Rd: 'Road',
  Sq: 'Square',
};

const COMPASS_SUFFIXES: Record<string, string> = {
  N: 'North',
  E: 'East',
  S: 'South',
  W: 'West',
};

function spellDigits(digits: string): string {
  return [...digits].map(digit => NUMBER_WORDS[Number(digit)]).join(' ');
}

/** Drivers say one or two digits as a number, round hundreds as such, and the rest digit by digit. */
function spellRoadNumber(digits: string): string {
  const value = Number(digits);
  if (value < 20) {
    return NUMBER_WORDS[value] ?? digits;
  }
  if (value < 100) {
    const tens = TENS_WORDS[Math.floor(value / 10) - 2];
    return value % 10 === 0 ? `${tens}` : `${tens}-${NUMBER_WORDS[value % 10]}`;
  }
  if (/^\d00$/.test(digits)) {
    return `${NUMBER_WORDS[value / 100]} hundred`;
  }
  if (/^\d000$/.test(digits)) {
    return `${NUMBER_WORDS[value / 1000]} thousand`;
  }
  return spellDigits(digits);
}

/** Returns the first signed UK number in `roadRef` as it is said, or null if there is none. */
export function formatSpokenRoadRef(roadRef: string): string | null {
  for (const part of roadRef.split(/[;,/]/)) {
    const [, letter, digits, motorwaySuffix] =
      UK_ROAD_REF.exec(part.trim()) ?? [];
    if (letter && digits) {
      const number = `${letter.toUpperCase()} ${spellRoadNumber(digits)}`;
      return motorwaySuffix ? `${number} M` : number;
    }
  }
  return null;
}

/** "St" is "Saint" before a name, and "Street" at the end or before a compass point. */
function expandSt(followingWord: string | undefined, index: number): string {
  const isSuffix =
    followingWord === undefined ||
    (index > 0 && /^(North|East|South|West)$/.test(followingWord));
  return isSuffix ? 'Street' : 'Saint';
}

export function formatSpokenName(name: string): string {
  // Some synthesisers read angle brackets as markup.
  const words = name
    .replace(/[<>]/g, ' ')
    .replace(/&/g, ' and ')
    .replace(
      /\(([NESW])\)/g,
      (_, point: string) => ` ${COMPASS_SUFFIXES[point]}`,
    )
    .trim()
    .split(/\s+/);
  return words
    .map((word, index) => {
      const bareWord = word.replace(/\.$/, '');
      if (bareWord === 'St') {
        return expandSt(words[index + 1], index);
      }
      return Object.hasOwn(ABBREVIATIONS, bareWord)
        ? ABBREVIATIONS[bareWord]
        : (formatSpokenRoadRef(bareWord) ?? word);
    })
    .join(' ');
}
