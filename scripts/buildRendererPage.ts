export async function buildRendererPage(_shouldWatch: boolean): Promise<void> {}
