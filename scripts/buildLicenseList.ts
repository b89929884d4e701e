export async function buildLicenseList(): Promise<void> {}
