// An empty address, a fragment, a script and embedded data name nothing outside the page.
const INTERNAL_ADDRESS = /^(?:$|#|javascript:|data:)/i;
const SCHEME_OR_FINAL_SLASH = /^(?:https?:\/\/|mailto:|tel:)|\/$/gi;

function normalizeAddress(address: string): string {
  return address.trim().replace(SCHEME_OR_FINAL_SLASH, '');
}

/** Returns true if `address` holds information that `label` does not. */
export function shouldKeepLinkAddress(address: string, label: string): boolean {
  return !INTERNAL_ADDRESS.test(address) && normalizeAddress(address) !== normalizeAddress(label);
}
