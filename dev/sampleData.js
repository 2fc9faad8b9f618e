// PLACEHOLDER
export async function loadSampleData() {}
