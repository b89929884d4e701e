export async function buildEditorPage(_shouldWatch: boolean): Promise<void> {}
