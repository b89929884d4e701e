export type ScriptPosition = 'super' | 'sub';

function createCharacterMap(from: string, to: string): ReadonlyMap<string, string> {
  return new Map([...from].map((character, index) => [character, to.charAt(index)]));
}

const SCRIPT_CHARACTERS: Record<ScriptPosition, ReadonlyMap<string, string>> = {
  super: createCharacterMap(
    '0123456789+-−–=(), abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUVW',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾, ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁⱽᵂ',
  ),
  sub: createCharacterMap(
    '0123456789+-−–=(), aehijklmnoprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎, ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  ),
};
const SCRIPT_OPERATORS: Record<ScriptPosition, string> = { super: '^', sub: '_' };
// An ordinal's suffix, a bracketed reference, and signs such as ® and † read the same on the baseline.
const UNAMBIGUOUS_SCRIPT = /^(?:st|nd|rd|th|\[.*\]|[^\p{L}\p{N}+−-]*)$/u;
const PHRASE = /\p{L}{3} \p{L}{2}/u;

// Word and Outlook write a symbol as the Latin character that has its code in one of these fonts.
const SYMBOL_FONTS = new Map<string | undefined, ReadonlyMap<string, string>>([
  [
    'symbol',
    createCharacterMap(
      'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ£³¹»´¸¥®¬«ÞÛÖ·º¢²å¶',
      'αβχδεφγηιϕκλμνοπθρστυϖωξψζΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ≤≥≠≈×÷∞→←↔⇒⇔√•≡′″∑∂',
    ),
  ],
  ['wingdings', createCharacterMap('JLßàçèóûüýþ¨o§', '☺☹←→←→⇔✗✓☒☑☐☐▪')],
]);
const SYMBOL_FONT_FAMILY = /^["']?(symbol|wingdings)["']?(?:,|$)/;

function mapCharacters(text: string, characters: ReadonlyMap<string, string>): string {
  return [...text].map((character) => characters.get(character) ?? character).join('');
}

/** Returns raised or lowered `text` in Unicode's characters for it, or else as `^(…)` or `_(…)`. */
export function formatScript(text: string, position: ScriptPosition): string {
  const characters = SCRIPT_CHARACTERS[position];
  return text.replace(/\S(?:[^]*\S)?/, (content) => {
    if (UNAMBIGUOUS_SCRIPT.test(content)) return content;
    // Small print, not an index.
    if (PHRASE.test(content)) return ` ${content} `;
    return [...content].every((character) => characters.has(character))
      ? mapCharacters(content, characters)
      : `${SCRIPT_OPERATORS[position]}(${content})`;
  });
}

/** Returns the characters that `text` displays as in `fontFamily`. */
export function decodeSymbolFont(text: string, fontFamily: string): string {
  const characters = SYMBOL_FONTS.get(SYMBOL_FONT_FAMILY.exec(fontFamily)?.[1]);
  return characters ? mapCharacters(text, characters) : text;
}
