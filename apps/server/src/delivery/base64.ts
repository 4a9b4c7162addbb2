const GROUP_LENGTH = 4;
const WHITE_SPACE = [" ", "\t", "\r", "\n"];

function removeWhiteSpace(text: string): string {
  // Four searches for one character are much faster than one for the pattern.
  const hasWhiteSpace = WHITE_SPACE.some((character) =>
    text.includes(character),
  );
  return hasWhiteSpace ? text.replace(/[ \t\r\n]+/g, "") : text;
}

/** Decodes base64 piece by piece. Unlike Buffer.from, it does not skip invalid characters. */
export class Base64Decoder {
  private readonly buffers: Buffer[] = [];
  /** The last group, which may be incomplete or padded. */
  private remainder = "";
  private isValid = true;

  write(text: string): this {
    const characters = this.remainder + removeWhiteSpace(text);
    const splitIndex =
      characters.length - (characters.length % GROUP_LENGTH || GROUP_LENGTH);
    const completeGroups = characters.slice(0, splitIndex);
    this.remainder = characters.slice(splitIndex);
    const bytes = Buffer.from(completeGroups, "base64");
    // Encoding again is faster than a pattern. Padding is valid only in the last group.
    this.isValid &&=
      bytes.toString("base64") === completeGroups &&
      !completeGroups.endsWith("=");
    this.buffers.push(bytes);
    return this;
  }

  /** Returns null if the text was not base64. Padding is optional. */
  end(): Buffer | null {
    const isValid =
      this.isValid && /^([A-Za-z0-9+/]{2,4}={0,2})?$/.test(this.remainder);
    if (!isValid) return null;
    return Buffer.concat([
      ...this.buffers.splice(0),
      Buffer.from(this.remainder, "base64"),
    ]);
  }
}
