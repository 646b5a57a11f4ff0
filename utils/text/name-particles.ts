/** Normalized words that start a name which is written both as one word and as two. */
const NAME_PARTICLES = new Set([
  ...'abi abou abu al bar bas bat ben bin de di el ha ibn van von'.split(' '),
  ...'אבו אבנ אל בנ בר בת דה'.split(' '),
]);

/** Returns each particle of `words` joined to the next word: `bendavid` for `ben`, `david`. */
export function joinNameParticles(
  words: readonly string[],
): { joinedWord: string; parts: string[] }[] {
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1];
    return nextWord && NAME_PARTICLES.has(word)
      ? [{ joinedWord: word + nextWord, parts: [word, nextWord] }]
      : [];
  });
}
