/** Resolves to `{ collectedOn, dealers, cityRows }`. */
export async function loadDealerDirectory() {
  const [dealerModule, cityModule] = await Promise.all([
    import('../../assets/data/dealers.generated.json'),
    import('../../assets/data/cities.generated.json'),
  ]);
  return { ...dealerModule.default, cityRows: cityModule.default };
}
