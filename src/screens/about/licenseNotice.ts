/** One bundled component, as `scripts/buildLicenseList.ts` writes it. */
export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}
