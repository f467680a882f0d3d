export async function deletePendingUploads() {}
