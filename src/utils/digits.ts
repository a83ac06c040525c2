/** Converts the digits of Indian scripts, and leaves other characters unchanged. */
export function toLatinDigits(text: string): string {
  // The Unicode blocks from Devanagari to Malayalam are 0x80 wide, each with zero at offset 0x66.
  return text.replace(/[\u0966-\u0D6F]/g, character => {
    const digit = (character.charCodeAt(0) % 0x80) - 0x66;
    return digit >= 0 && digit <= 9 ? String(digit) : character;
  });
}
