export async function unregisterDevice() {}
