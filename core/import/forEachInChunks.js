const CHUNK_LENGTH = 50;

/**
 * Calls `visit(element, index)` for each element, and awaits `onProgress(fraction)` between chunks.
 * The caller yields to the UI in `onProgress`, and cancels by throwing from it.
 */
export async function forEachInChunks(elements, visit, onProgress) {
  for (let index = 0; index < elements.length; index += 1) {
    if (onProgress && index % CHUNK_LENGTH === 0) {
      await onProgress(index / elements.length);
    }
    visit(elements[index], index);
  }
}
