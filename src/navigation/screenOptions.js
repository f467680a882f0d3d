// A native modal presentation would cover the sheets and the lock overlay, so modals are cards.
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 300 };

// From iOS 26 a swipe anywhere on a screen goes back by default, which conflicts with chart
// scrubbing and sliders.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
