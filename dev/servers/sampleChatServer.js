export async function startSampleChatServer() {}
