/** "12.345" */
export function formatCount(count) {
  return count.toLocaleString('vi-VN');
}
