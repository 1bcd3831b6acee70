export const fields = {
  amountPlaceholder: { vi: 'Ví dụ: 15tr hoặc 1.500k', en: 'For example 15tr or 1.500k' },
  unreadableAmount: {
    vi: 'Chưa hiểu “{{text}}” là bao nhiêu tiền. Hãy nhập như 1.500.000, 1tr5 hoặc 500k.',
    en: '“{{text}}” is not a clear amount. Type it like 1,500,000, 1tr5 or 500k.',
  },
  decrease: { vi: 'Giảm: {{label}}', en: 'Decrease: {{label}}' },
  increase: { vi: 'Tăng: {{label}}', en: 'Increase: {{label}}' },
  note: { vi: 'Ghi chú', en: 'Note' },
  none: { vi: 'Không có', en: 'None' },
  deleteTitle: { vi: 'Xóa “{{name}}”?', en: 'Delete “{{name}}”?' },
  deleteMessage: {
    vi: 'Mục này sẽ bị xóa với mọi thành viên.',
    en: 'It is deleted for every member.',
  },
};
