import { foldText, splitSearchWords } from "../../text/folding";

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the parts whose folded form contains a word of `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const characters = Array.from(text.normalize("NFC"));
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join("");
  // Folding changes lengths ("å" becomes "aa"), so offsets need a mapping.
  const characterIndexByOffset = foldedCharacters.flatMap((folded, index) =>
    Array.from({ length: folded.length }, () => index),
  );

  const matchedIndexes = new Set<number>();
  for (const word of splitSearchWords(query)) {
    let offset = foldedText.indexOf(word);
    while (offset >= 0) {
      characterIndexByOffset
        .slice(offset, offset + word.length)
        .forEach((index) => matchedIndexes.add(index));
      offset = foldedText.indexOf(word, offset + word.length);
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
