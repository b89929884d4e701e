import { compile } from 'css-select';
import { AttributeAction, isTraversal, parse, SelectorType, type Selector } from 'css-what';
import type { AnyNode, Element } from 'domhandler';

import type { CssRule, Declaration } from './parseCss';

export interface IndexedRule {
  /** The name of the pseudo-element that the rule styles, or null for the element itself. */
  pseudoElement: string | null;
  declarations: Declaration[];
  selector: Selector[];
  specificity: number;
  order: number;
  /** Compiled on first use. */
  matcher?: (element: Element) => boolean;
}

const ID_SPECIFICITY = 1_000_000;
const CLASS_SPECIFICITY = 1_000;
const UNIVERSAL_KEY = '*';

function getTokenKey(token: Selector): string | undefined {
  if (token.type === SelectorType.Tag) return token.name.toLowerCase();
  if (token.type !== SelectorType.Attribute) return undefined;
  if (token.name === 'class' && token.action === AttributeAction.Element) return `.${token.value}`;
  if (token.name === 'id' && token.action === AttributeAction.Equals) return `#${token.value}`;
  return undefined;
}

/** Returns a tag name, class or id that every element matched by `selector` has. */
function getSelectorKey(selector: Selector[]): string {
  const subject = selector.slice(selector.findLastIndex(isTraversal) + 1);
  return subject.map(getTokenKey).findLast(Boolean) ?? UNIVERSAL_KEY;
}

function getTokenSpecificity(token: Selector): number {
  if (token.type === SelectorType.Tag) return 1;
  if (token.type === SelectorType.Attribute) {
    return getTokenKey(token)?.startsWith('#') ? ID_SPECIFICITY : CLASS_SPECIFICITY;
  }
  if (token.type !== SelectorType.Pseudo || token.name === 'where') return 0;
  return Array.isArray(token.data)
    ? Math.max(0, ...token.data.map(getSpecificity))
    : CLASS_SPECIFICITY;
}

function getSpecificity(selector: Selector[]): number {
  return selector.reduce((total, token) => total + getTokenSpecificity(token), 0);
}

// As in a browser, a selector that is malformed or unsupported matches nothing.

function parseSelectorList(selectorList: string): Selector[][] {
  try {
    return parse(selectorList);
  } catch {
    return [];
  }
}

function compileSelector(selector: Selector[]): (element: Element) => boolean {
  try {
    return compile<AnyNode, Element>([selector]);
  } catch {
    return () => false;
  }
}

/** Style rules, grouped so that an element is tested only against those that could match it. */
export class RuleIndex {
  private readonly rulesByKey = new Map<string, IndexedRule[]>();
  private ruleCount = 0;

  addRule({ selectorList, declarations }: CssRule): void {
    for (const tokens of parseSelectorList(selectorList)) {
      const lastToken = tokens.at(-1);
      const pseudoElement = lastToken?.type === SelectorType.PseudoElement ? lastToken.name : null;
      const selector = pseudoElement === null ? tokens : tokens.slice(0, -1);
      const key = getSelectorKey(selector);
      const rules = this.rulesByKey.get(key) ?? [];
      const specificity = getSpecificity(selector);
      rules.push({ pseudoElement, declarations, selector, specificity, order: this.ruleCount });
      this.rulesByKey.set(key, rules);
      this.ruleCount += 1;
    }
  }

  /** Returns the rules for `element` and its pseudo-elements, in ascending order of precedence. */
  findRules(element: Element): IndexedRule[] {
    if (this.ruleCount === 0) return [];
    const { id, class: classNames } = element.attribs;
    const keys = [UNIVERSAL_KEY, element.name];
    if (id) keys.push(`#${id}`);
    for (const className of classNames?.match(/\S+/g) ?? []) keys.push(`.${className}`);
    return keys
      .flatMap((key) => this.rulesByKey.get(key) ?? [])
      .filter((rule) => (rule.matcher ??= compileSelector(rule.selector))(element))
      .sort(
        (first, second) => first.specificity - second.specificity || first.order - second.order,
      );
  }
}
