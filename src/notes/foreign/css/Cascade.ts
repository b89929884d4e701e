import type { Element } from 'domhandler';

import { NO_DECLARATIONS, type Declarations } from '../../html/elementStyle';
import { parseStyleAttribute, parseStylesheet, type Declaration } from './parseCss';
import { RuleIndex } from './RuleIndex';

interface CascadedStyle {
  element: Declarations;
  before: Declarations;
  after: Declarations;
}

// A browser's defaults that affect the text, and the conventional classes of linked stylesheets,
// which are never loaded. No rule uses `:nth-child`, which takes quadratic time in a long note.
const DEFAULT_STYLESHEET = `
  del, s, strike { text-decoration: line-through }
  ol { list-style-type: decimal }
  ul, menu { list-style-type: disc }
  q::before { content: "“" }
  q::after { content: "”" }
  rt::before { content: "(" }
  rt::after { content: ")" }
  button, select, input, .checkbox-on, .checkbox-off { display: inline-block; margin: 4px }
  rp, dialog:not([open]), input[type=hidden], annotation, annotation-xml, mphantom { display: none }
  msup > :last-child, msubsup > :last-child { vertical-align: super }
  msub > * + *, msubsup > * + * { vertical-align: sub }
  mfrac::before { content: "(" }
  mfrac > :first-child::after { content: ")/(" }
  msqrt::before { content: "√(" }
  mfrac::after, msqrt::after { content: ")" }
  .sr-only, .visually-hidden, .visuallyhidden, .screen-reader-text, .a-offscreen { display: none }
`;

const DEFAULT_RULES = new RuleIndex();
for (const rule of parseStylesheet(DEFAULT_STYLESHEET)) DEFAULT_RULES.addRule(rule);

/** `declarations` are in ascending order of precedence, apart from their importance. */
function resolveDeclarations(declarations: Declaration[]): Declarations {
  if (declarations.length === 0) return NO_DECLARATIONS;
  const ordered = declarations.concat(declarations.filter(({ isImportant }) => isImportant));
  return new Map(ordered.map(({ property, value }) => [property, value]));
}

/** Resolves the declarations that apply to the elements of one document. */
export class Cascade {
  private readonly documentRules: RuleIndex;
  /** Editors repeat a few `style` attributes on every paragraph. */
  private readonly attributeCache = new Map<string, Declaration[]>([['', []]]);

  constructor(documentRules: RuleIndex) {
    this.documentRules = documentRules;
  }

  resolveStyle(element: Element): CascadedStyle {
    const rules = DEFAULT_RULES.findRules(element).concat(this.documentRules.findRules(element));
    function listDeclarations(pseudoElement: string | null): Declaration[] {
      return rules.flatMap((rule) =>
        rule.pseudoElement === pseudoElement ? rule.declarations : [],
      );
    }
    const inlineDeclarations = this.getInlineDeclarations(element.attribs.style ?? '');
    return {
      element: resolveDeclarations(listDeclarations(null).concat(inlineDeclarations)),
      before: resolveDeclarations(listDeclarations('before')),
      after: resolveDeclarations(listDeclarations('after')),
    };
  }

  private getInlineDeclarations(style: string): Declaration[] {
    const declarations = this.attributeCache.get(style) ?? parseStyleAttribute(style);
    this.attributeCache.set(style, declarations);
    return declarations;
  }
}
