import type { FlashListRef } from '@shopify/flash-list';
import type { Checkpoint } from '@vigie/domain';
import { AccessibilityInfo } from 'react-native';

const MOST_JUMPS = 8;

/**
 * Centres a row. The list only estimates the height of rows that it has not drawn, so a jump to a
 * far one can land short: it jumps again until the row is near, then glides the rest of the way.
 */
export async function bringIntoView(
  list: FlashListRef<Checkpoint>,
  wantedIndex: () => number,
): Promise<void> {
  for (let jumps = 0; jumps < MOST_JUMPS; jumps++) {
    const index = wantedIndex();
    const row = index < 0 ? undefined : list.getLayout(index);
    if (!row) return;
    const { height } = list.getWindowSize();
    const offset = Math.max(0, row.y - Math.max(0, height - row.height) / 2);

    if (Math.abs(offset - list.getAbsoluteLastScrollOffset()) < height) {
      list.scrollToOffset({ offset, animated: !(await AccessibilityInfo.isReduceMotionEnabled()) });
      return;
    }
    // In a browser, a scroll is animated unless it says otherwise.
    await list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
}
