import type { StoredItem } from '../../domain/storedData';

/** Each completes a deletion date. */
export const RULE_TEXT: Record<StoredItem['rule'], string> = {
  after_scan: '180 days after your scan',
  after_delivery: '90 days after delivery',
  unfinished_upload: 'unless sending finishes',
};

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
