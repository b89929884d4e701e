export interface PrintRequest {
  html: string;
  marginPoints: number;
}

/** Derived from the app's port, so that the page finds its print server without configuration. */
export function getPrintServerPort(appPort: number): number {
  return appPort + 1;
}
