const NAMES =
  'eigh bee see dee ee eff jee aitch eye jay kay el em en oh pee cue are ess tee you vee double-you ex why zed'.split(
    ' ',
  );

/** What a letter says in phonics, respelt so that a voice does not read its name. */
const SOUNDS: Record<string, string> = {
  ...Object.fromEntries([...'bdfghjklmnprstvwyz'].map((letter) => [letter, `${letter}uh`])),
  a: 'ah',
  c: 'kuh',
  e: 'eh',
  i: 'ih',
  o: 'aw',
  q: 'kwuh',
  u: 'uh',
  x: 'ex',
  ai: 'eigh',
  ch: 'chuh',
  ck: 'kuh',
  ee: 'ee',
  ng: 'ung',
  oa: 'oh',
  oo: 'oo',
  ph: 'fuh',
  qu: 'kwuh',
  sh: 'shuh',
  th: 'thuh',
  wh: 'wuh',
};

// After these, "a" is a letter's name. "A plus sign" and "a times table" keep their article.
const AFTER_LETTER_A =
  /(?:plus|minus|times|equals|squared|cubed)(?! (?:signs?|tables?|paper|term|number|unit)\b)|is|was|and|or|into|by|over|to|for|in|as|has|with|from|says|makes|must|can|will|stands|means|divided by|multiplied by/;
const LETTER_A = new RegExp(
  `(?<![\\w'-])[aA](?=[.,;:?!)]|$| (?:${AFTER_LETTER_A.source})\\b| [=+−×÷<>≠≤≥]| [b-z] )|(?<=[a-z,] )A(?= )|(?<=\\bletter )a\\b`,
  'g',
);

/** The names of the letters in a word. Other characters stay. */
export function spell(word: string): string {
  return word.replace(/[a-z]/gi, (letter) => ` ${NAMES[parseInt(letter, 36) - 10]} `);
}

/** `/b/` is the sound of b. */
export function speakSounds(text: string): string {
  return text.replace(
    /(?<![\w/])\/([a-z]{1,2})\/(?!\w)/gi,
    (written, letters: string) => SOUNDS[letters.toLowerCase()] ?? written,
  );
}

/** Spells out single letters and short runs of capitals, such as x, AB and HCF. */
export function speakLetters(text: string): string {
  return text
    .replace(LETTER_A, spell)
    .replace(/(?<![a-zA-Z]'?)(?:[b-zB-HJ-Z]|[A-Z]{2,4})(?![a-zA-Z])/g, spell);
}
