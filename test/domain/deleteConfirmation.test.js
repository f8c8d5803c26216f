import { isDeleteConfirmed } from '../../src/domain/deleteConfirmation';

test.each(['XOÁ', 'XÓA', 'XOA', 'xoá', 'Xóa', ' xoa ', 'XOÁ'.normalize('NFD')])(
  'accepts "%s"',
  text => {
    expect(isDeleteConfirmed(text)).toBe(true);
  },
);

test.each(['', 'XO', 'XOÀ', 'XOÁ HẾT'])('refuses "%s"', text => {
  expect(isDeleteConfirmed(text)).toBe(false);
});
