// A native modal presentation would cover the sheets and the lock overlay, so modals are cards.
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 300 };
