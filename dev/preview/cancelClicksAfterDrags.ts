const MAX_TAP_DISTANCE_PX = 10;

/**
 * On a phone, a drag cancels the press under the finger. A browser still clicks
 * an element that has moved with the mouse, such as a row of a dragged sheet.
 */
export function cancelClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      start = { x, y };
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    event => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      // `detail` is 0 for a click by keyboard or script.
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
