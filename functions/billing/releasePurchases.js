export async function releasePurchases() {}
